import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../theme/metrics';
import { HeaderFrame, MAX_HEADER_FONT_SCALE } from './HeaderFrame';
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
  return (
    <HeaderFrame>
      <Row style={styles.titleRow}>
        {leading}
        <Column gap="none" fill>
          <Typography
            variant="screenTitle"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Typography>
          {subtitle !== undefined && (
            <Typography
              variant="secondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </Typography>
          )}
        </Column>
        {trailing}
      </Row>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: sizes.touchTarget },
});
