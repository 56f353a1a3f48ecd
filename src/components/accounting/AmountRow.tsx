import type { ReactElement } from 'react';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Typography } from '../Typography';

/** A title that wraps beside an amount that does not. */
export function AmountRow({
  title,
  amount,
}: {
  title: string;
  amount: string;
}): ReactElement {
  return (
    <ListRow
      title={title}
      trailing={
        <Column>
          <Typography variant="cardTitle">{amount}</Typography>
        </Column>
      }
    />
  );
}
