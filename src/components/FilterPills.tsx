import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScrollView } from 'react-native';
import { spacing } from '../theme/metrics';
import { Chip } from './Chip';
import type { Option } from './Chip';
import { ChipScrollView } from './ChipScrollView';

// Leaves part of the previous pill in view, to show that the row scrolls.
const SCROLL_MARGIN = 3 * spacing.huge;

interface FilterPillsProps<Value> {
  options: (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A scrolling row of exclusive filters, for a ScreenHeader. The selected one is kept in view. */
export function FilterPills<Value extends string>({
  options,
  value,
  onChange,
}: FilterPillsProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
    });
  }, [selectedOffset]);

  return (
    <ChipScrollView ref={scrollViewRef} role="tablist">
      {options.map(option => (
        <View
          key={option.value}
          onLayout={({ nativeEvent }) =>
            setOffsets(previous => ({
              ...previous,
              [option.value]: nativeEvent.layout.x,
            }))
          }
        >
          <Chip
            role="tab"
            label={option.label}
            count={option.count}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ChipScrollView>
  );
}
