import type { ReactElement } from 'react';
import { Card } from './Card';
import { DetailRow } from './DetailRow';
import { Section } from './Section';

interface DetailSectionProps {
  title: string;
  /** A null value hides its row. */
  details: [label: string, value: string | null][];
}

export function DetailSection({
  title,
  details,
}: DetailSectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {details.map(
          ([label, value]) =>
            value !== null && (
              <DetailRow key={label} label={label} value={value} />
            ),
        )}
      </Card>
    </Section>
  );
}
