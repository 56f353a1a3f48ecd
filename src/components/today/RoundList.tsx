import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useCallback, useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { RoundEntry } from '../../database/repositories/round';
import { groupBy } from '../../domain/groupBy';
import { getRoundPeriod } from '../../domain/visits/roundPeriod';
import type { RoundPeriod } from '../../domain/visits/roundPeriod';
import { spacing } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { screenContentStyle } from '../Screen';
import { Typography } from '../Typography';

/** The header, with the next visit, takes most of the first screen. */
const INITIAL_ITEM_COUNT = 5;

function PeriodHeading({ period }: { period: RoundPeriod }): ReactElement {
  const { t } = useTranslation('round');
  return (
    <Row gap="small" style={styles.heading}>
      <Icon glyph={period === 'morning' ? Sunrise : Sunset} />
      <Typography variant="cardTitle" role="heading">
        {t(`periods.${period}`)}
      </Typography>
    </Row>
  );
}

interface RoundListProps {
  entries: RoundEntry[];
  renderEntry: (entry: RoundEntry) => ReactElement;
  header: ReactElement;
  footer: ReactElement;
  /** The list returns to its top when this value changes. */
  scrollKey: string;
}

/** The visits of a day, under a heading for the morning and one for the evening. */
export function RoundList({
  entries,
  renderEntry,
  header,
  footer,
  scrollKey,
}: RoundListProps): ReactElement {
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);
  // scrollKey usually changes behind Bill review, and a covered list may ignore the command.
  const appliedKeyRef = useRef(scrollKey);
  useFocusEffect(
    useCallback(() => {
      if (appliedKeyRef.current !== scrollKey) {
        appliedKeyRef.current = scrollKey;
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
      }
    }, [scrollKey]),
  );
  const items = [
    ...groupBy(entries, ({ visit }) => getRoundPeriod(visit)),
  ].flatMap(([period, periodEntries]) => [period, ...periodEntries]);

  return (
    <FlatList<RoundPeriod | RoundEntry>
      ref={listRef}
      data={items}
      keyExtractor={item => (typeof item === 'string' ? item : item.visit.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <PeriodHeading period={item} />
        ) : (
          renderEntry(item)
        )
      }
      initialNumToRender={INITIAL_ITEM_COUNT}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenContentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium },
  heading: { paddingTop: spacing.tiny },
});
