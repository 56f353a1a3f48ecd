import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getTintRole } from '../theme/colors';
import type { Tone } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import type { LabeledAction } from './Button';
import { Icon } from './Icon';
import type { Glyph } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const GLYPHS: Record<Tone, Glyph> = {
  primary: Info,
  info: Info,
  success: CircleCheck,
  advisory: TriangleAlert,
  blocking: OctagonAlert,
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  glyph?: Glyph;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
}

export function Notice({
  tone,
  title,
  message,
  glyph = GLYPHS[tone],
  action,
  secondaryAction,
}: NoticeProps): ReactElement {
  const backgroundColor = useColors()[getTintRole(tone)];
  const actions = [action, secondaryAction].filter(item => item !== undefined);
  return (
    <Row
      align="flex-start"
      aria-live="polite"
      style={[
        styles.notice,
        actions.length > 0 && styles.withAction,
        { backgroundColor },
      ]}
    >
      <Icon glyph={glyph} color={tone} />
      <Column gap="none" fill>
        {title !== undefined && (
          <Typography variant="bodyStrong" color={tone}>
            {title}
          </Typography>
        )}
        <Typography
          variant={title === undefined ? 'label' : 'body'}
          color={tone}
          role={tone === 'blocking' ? 'alert' : undefined}
        >
          {message}
        </Typography>
        <Row wrap gap="gutter" rowGap="none">
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.action}>
              <Typography
                variant="bodyStrong"
                color={tone}
                style={styles.actionLabel}
              >
                {label}
              </Typography>
            </Touchable>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.medium, borderRadius: radii.field },
  withAction: { paddingBottom: 0 },
  action: { maxWidth: '100%' },
  actionLabel: { textDecorationLine: 'underline' },
});
