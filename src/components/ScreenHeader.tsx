import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/useColors';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

export function BackButton({
  onPress,
}: {
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      glyph={ArrowLeft}
      label={t('actions.back')}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to the back button. A tab passes null. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the title: a search field, filters or progress. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
  children,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column
      style={[styles.header, { paddingTop: insets.top + spacing.medium }]}
    >
      <Row style={styles.titleRow}>
        {leading}
        <Column gap="none" fill>
          <Typography
            variant="screenTitle"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Typography>
          {subtitle !== undefined && (
            <Typography
              variant="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </Typography>
          )}
        </Column>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    header: {
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.medium,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.card,
    },
    titleRow: { minHeight: sizes.touchTarget },
  }),
);
