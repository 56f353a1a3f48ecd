import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Row } from './Layout';

/** Wrapping chips. Their touch targets already space the lines. */
export function ChipRow(props: ViewProps): ReactElement {
  return <Row {...props} wrap gap="small" rowGap="none" />;
}
