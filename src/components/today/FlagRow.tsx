import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useColors';
import type { LabeledAction } from '../Button';
import { Icon } from '../Icon';
import type { Glyph } from '../Icon';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

/** A one-line warning about income at risk. A tap leads to its remedy. */
export function FlagRow({
  glyph,
  label,
  onPress,
}: LabeledAction & { glyph: Glyph }): ReactElement {
  return (
    <Touchable onPress={onPress} style={useStyles().flag}>
      <Row>
        <Icon glyph={glyph} color="advisory" />
        <Column fill>
          <Typography variant="label" color="advisory">
            {label}
          </Typography>
        </Column>
        <Icon glyph={ChevronRight} color="advisory" />
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    flag: {
      paddingHorizontal: spacing.large,
      paddingVertical: spacing.small,
      borderRadius: radii.field,
      backgroundColor: colors.advisoryTint,
    },
  }),
);
