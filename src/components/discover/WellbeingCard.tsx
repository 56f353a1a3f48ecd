import { useNavigation } from '@react-navigation/native';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findWellbeingItem } from '../../database/repositories/contentItems';
import { splitParagraphs } from '../../domain/content/articles';
import { useToday } from '../../hooks/useNow';
import { usePageDownload } from '../../hooks/usePageDownload';
import { useQuery } from '../../hooks/useQuery';
import type { RootNavigation } from '../../navigation/types';
import { downloadContentPage } from '../../sync/support/downloadContent';
import { createStylesHook } from '../../theme/useColors';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Typography } from '../Typography';

/** The well-being article of the day. Renders nothing when none is published. */
export function WellbeingCard(): ReactElement | null {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  usePageDownload(downloadContentPage, 'wellbeing');
  const item = useQuery(findWellbeingItem, useToday()).data;
  if (!item) {
    return null;
  }
  return (
    <Card
      gap="tiny"
      style={styles.card}
      onPress={() =>
        navigation.navigate('ContentViewer', { contentId: item.id })
      }
    >
      <Row gap="small">
        <Icon glyph={Leaf} color="success" size={16} />
        <Typography variant="label" color="success">
          {t('wellbeingCard')}
        </Typography>
      </Row>
      <Typography variant="cardTitle">{item.title}</Typography>
      <Typography variant="secondary" numberOfLines={2}>
        {splitParagraphs(item.body)[0]}
      </Typography>
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: {
      borderColor: colors.shortcutMint,
      backgroundColor: colors.shortcutMint,
    },
  }),
);
