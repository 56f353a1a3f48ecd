import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { Button } from './Button';
import type { LabeledAction } from './Button';
import type { Glyph } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { Typography } from './Typography';

interface EmptyStateProps {
  glyph: Glyph;
  tone?: Tone;
  title: string;
  message?: string;
  action?: LabeledAction;
}

export function EmptyState({
  glyph,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" style={styles.container}>
      <IconCircle glyph={glyph} tone={tone} size={72} />
      <Typography variant="cardTitle" align="center">
        {title}
      </Typography>
      {message !== undefined && (
        <Typography color="secondaryText" align="center">
          {message}
        </Typography>
      )}
      {action && <Button {...action} variant="secondary" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.huge,
  },
});
