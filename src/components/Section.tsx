import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import type { LabeledAction } from './Button';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  action?: LabeledAction;
  children: ReactNode;
}

export function Section({
  title,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <Column gap={action ? 'none' : 'medium'}>
      <Row justify="space-between">
        <Typography variant="cardTitle" role="heading">
          {title}
        </Typography>
        {action && <Button {...action} variant="text" isCompact />}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}
