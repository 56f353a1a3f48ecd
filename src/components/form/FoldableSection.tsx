import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../Card';
import { Icon } from '../Icon';
import type { Glyph } from '../Icon';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

interface FoldableSectionProps {
  title: string;
  /** Names the fields inside. */
  summary: string;
  glyph: Glyph;
  /** Opens the section when it becomes true. Only the nurse closes it. */
  isRelevant?: boolean;
  children: ReactNode;
}

/** Fields that few records need, folded behind their title. */
export function FoldableSection({
  title,
  summary,
  glyph,
  isRelevant = false,
  children,
}: FoldableSectionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isRelevant);
  const [wasRelevant, setWasRelevant] = useState(isRelevant);
  if (isRelevant !== wasRelevant) {
    setWasRelevant(isRelevant);
    setIsOpen(isOpen || isRelevant);
  }

  return (
    <Card gap="large">
      <Touchable
        aria-label={title}
        accessibilityHint={summary}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <ListRow
          title={title}
          subtitle={isOpen ? undefined : summary}
          leading={<IconCircle glyph={glyph} />}
          trailing={
            <Icon
              glyph={isOpen ? ChevronUp : ChevronDown}
              color="secondaryText"
            />
          }
        />
      </Touchable>
      {isOpen && children}
    </Card>
  );
}
