import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getTintRole } from '../theme/colors';
import type { Tone } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { Row } from './Layout';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  glyph?: Glyph;
}

export function Badge({
  label,
  tone = 'primary',
  glyph,
}: BadgeProps): ReactElement {
  const backgroundColor = useColors()[getTintRole(tone)];
  return (
    <Row gap="tiny" style={[styles.badge, { backgroundColor }]}>
      {glyph && <Icon glyph={glyph} color={tone} size={13} />}
      <Typography variant="badge" color={tone}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.small + 2,
    paddingVertical: spacing.tiny,
    borderRadius: radii.round,
  },
});
