import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TariffAct } from '../../api/schema';
import { listMostUsedActCodes } from '../../database/repositories/actUsage';
import {
  indexActs,
  searchActs,
  sortActsByUse,
} from '../../domain/acts/searchActs';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { ListSkeleton } from '../ListSkeleton';
import { SearchField } from '../SearchField';
import { Section } from '../Section';
import { SelectableCard } from '../SelectableCard';
import { ActFamilyGroup } from './ActFamilyGroup';

const FREQUENT_ACT_COUNT = 6;

interface ActPickerProps {
  selectedCodes: readonly string[];
  onToggle: (actCode: string) => void;
}

/** A search field above the nurse's frequent acts and the whole catalogue by family. It does not scroll by itself. */
export function ActPicker({
  selectedCodes,
  onToggle,
}: ActPickerProps): ReactElement {
  const { t } = useTranslation('billing');
  const { formatNumber } = useFormatters();
  const { isLoading, acts, families, localizeText } = useActCatalogue();
  const usage = useQuery(listMostUsedActCodes);
  const [query, setQuery] = useState('');
  const actsByUse = useMemo(
    () => sortActsByUse(acts, usage.data ?? []),
    [acts, usage.data],
  );
  const index = useMemo(() => indexActs(actsByUse), [actsByUse]);

  function renderAct(act: TariffAct): ReactElement {
    const scoring = `${act.letterKey} ${formatNumber(act.coefficient)}`;
    return (
      <SelectableCard
        key={act.code}
        title={localizeText(act.label)}
        subtitle={
          act.conditions
            ? `${scoring} · ${localizeText(act.conditions)}`
            : scoring
        }
        isSelected={selectedCodes.includes(act.code)}
        onPress={() => onToggle(act.code)}
      />
    );
  }

  if (isLoading || (usage.data === undefined && usage.error === null)) {
    return <ListSkeleton />;
  }
  if (acts.length === 0) {
    return (
      <EmptyState
        glyph={CloudOff}
        title={t('tariff.missingTitle')}
        message={t('tariff.missingMessage')}
      />
    );
  }
  const results = query.trim() === '' ? null : searchActs(index, query);
  return (
    <Column gap="large">
      <SearchField label={t('acts.search')} value={query} onChange={setQuery} />
      {results === null ? (
        <>
          <Section title={t('acts.frequent')}>
            {actsByUse.slice(0, FREQUENT_ACT_COUNT).map(renderAct)}
          </Section>
          <Section title={t('acts.all')}>
            {families.map(family => (
              <ActFamilyGroup
                key={family.code}
                title={localizeText(family.label)}
                acts={acts.filter(act => act.family === family.code)}
                selectedCodes={selectedCodes}
                renderAct={renderAct}
              />
            ))}
          </Section>
        </>
      ) : (
        <Column>{results.map(renderAct)}</Column>
      )}
      {results?.length === 0 && (
        <EmptyState
          glyph={SearchX}
          title={t('acts.noResultTitle')}
          message={t('acts.noResultMessage')}
        />
      )}
    </Column>
  );
}
