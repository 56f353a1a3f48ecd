import { Children, Fragment } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import { Card } from './Card';
import { Divider } from './Divider';
import { Section } from './Section';

interface MenuSectionProps {
  title: string;
  children: ReactNode;
}

/** A titled card of rows with a divider between them. */
export function MenuSection({
  title,
  children,
}: MenuSectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.medium },
});
