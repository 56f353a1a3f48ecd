import { useState } from 'react';
import type { ReactElement } from 'react';
import { BottomSheet } from '../BottomSheet';
import type { Glyph } from '../Icon';
import { ListRow } from '../ListRow';
import { FlagRow } from './FlagRow';

const MAX_LISTED_ITEM_COUNT = 60;

interface FlaggedItem {
  title: string;
  subtitle: string;
  onPress: () => void;
}

interface IncomeFlagProps {
  glyph: Glyph;
  label: string;
  listTitle: string;
  items: FlaggedItem[];
}

/** One flag for all items. A tap opens a lone item, and lists several. */
export function IncomeFlag({
  glyph,
  label,
  listTitle,
  items,
}: IncomeFlagProps): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);

  function openItem(item: FlaggedItem): void {
    setIsListOpen(false);
    item.onPress();
  }

  return (
    <>
      <FlagRow
        glyph={glyph}
        label={label}
        onPress={() =>
          items.length > 1 ? setIsListOpen(true) : items[0]?.onPress()
        }
      />
      {isListOpen && (
        <BottomSheet title={listTitle} onClose={() => setIsListOpen(false)}>
          {items.slice(0, MAX_LISTED_ITEM_COUNT).map((item, index) => (
            <ListRow
              key={index}
              title={item.title}
              subtitle={item.subtitle}
              onPress={() => openItem(item)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
