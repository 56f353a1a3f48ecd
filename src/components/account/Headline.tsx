import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { Glyph } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Column } from '../Layout';
import { Logo } from '../Logo';
import { Typography } from '../Typography';

const ILLUSTRATION_SIZE = 72;

interface HeadlineProps {
  /** Replaces the logo. */
  glyph?: Glyph;
  title: string;
  message: string;
}

export function Headline({
  glyph,
  title,
  message,
}: HeadlineProps): ReactElement {
  return (
    <Column align="center" gap="large" style={styles.headline}>
      {glyph ? (
        <IconCircle glyph={glyph} size={ILLUSTRATION_SIZE} />
      ) : (
        <Logo size={ILLUSTRATION_SIZE} />
      )}
      <Column gap="small" style={styles.text}>
        <Typography
          variant="display"
          color="primary"
          align="center"
          role="heading"
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Typography>
        <Typography color="secondaryText" align="center">
          {message}
        </Typography>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { paddingBottom: spacing.small },
  text: { alignSelf: 'stretch' },
});
