import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Usually an Avatar or an IconCircle. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row inside a Card. With onPress it is a button that ends in a chevron. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <Row>
      {leading}
      <Column gap="none" fill>
        <Typography variant="bodyStrong">{title}</Typography>
        {subtitle !== undefined && (
          <Typography variant="secondary">{subtitle}</Typography>
        )}
      </Column>
      {trailing}
      {onPress && <Icon glyph={ChevronRight} color="secondaryText" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
