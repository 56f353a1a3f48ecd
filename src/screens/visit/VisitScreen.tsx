import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../components/FallbackScreen';
import { VisitServices } from '../../components/optionalServices/VisitServices';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { PatientNotices } from '../../components/visits/PatientNotices';
import { VisitEditor } from '../../components/visits/VisitEditor';
import { VisitMainButton } from '../../components/visits/VisitMainButton';
import { VisitMenuButton } from '../../components/visits/VisitMenuButton';
import { VisitNotes } from '../../components/visits/VisitNotes';
import {
  BilledVisitRecord,
  SkippedVisitRecord,
} from '../../components/visits/VisitRecord';
import { getRoundEntry } from '../../database/repositories/round';
import { getCareTime } from '../../domain/scoring/performedTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/types';
import { capitalizeFirstLetter } from '../../utils/capitalizeFirstLetter';
import { formatFullName } from '../../utils/names';

export function VisitScreen({ route }: ScreenProps<'Visit'>): ReactElement {
  const { t } = useTranslation('visit');
  const { formatLongDate, formatTime } = useFormatters();
  const query = useQuery(getRoundEntry, route.params.visitId);
  const entry = query.data;

  if (entry === undefined) {
    return <FallbackScreen title={t('title')} query={query} />;
  }
  const { visit, patient, isFrozen } = entry;
  const time = getCareTime(visit);
  const isSkipped = visit.status === 'skipped';
  const isReadOnly = isSkipped || isFrozen;

  return (
    <Screen
      header={
        <ScreenHeader
          title={formatFullName(patient)}
          subtitle={`${capitalizeFirstLetter(formatLongDate(time))} · ${formatTime(time)}`}
          trailing={<VisitMenuButton entry={entry} />}
        />
      }
      footer={<VisitMainButton entry={entry} />}
    >
      <PatientNotices patient={patient} />
      <VisitServices entry={entry} />
      {isSkipped && <SkippedVisitRecord visit={visit} />}
      {isFrozen && <BilledVisitRecord visit={visit} />}
      {!isReadOnly && (
        <VisitEditor entry={entry} focusField={route.params.focusField} />
      )}
      <VisitNotes entry={entry} isVisitReadOnly={isReadOnly} />
    </Screen>
  );
}
