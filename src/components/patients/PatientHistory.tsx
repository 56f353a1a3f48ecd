import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listVisitHistory } from '../../database/repositories/patientVisits';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { formatActSummary } from '../visits/formatActSummary';
import { PastVisitCard } from './PastVisitCard';

export function PatientHistory({
  patientId,
}: {
  patientId: string;
}): ReactElement {
  const { t } = useTranslation('patients');
  const { getActLabel } = useActCatalogue();
  const query = usePagedQuery(listVisitHistory, patientId);
  return (
    <PagedList
      query={query}
      renderItem={visit => (
        <PastVisitCard
          visit={visit}
          actSummary={formatActSummary(visit, getActLabel)}
        />
      )}
      emptyState={
        <EmptyState
          glyph={ClipboardList}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      }
    />
  );
}
