import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeleconsultationEntry } from '../../database/repositories/teleconsultations';
import { getCareTime } from '../../domain/scoring/performedTime';
import { isVisitOpen } from '../../domain/visits/visitState';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { memoByValue } from '../memoByValue';

function TeleconsultationCardView({
  entry,
}: {
  entry: TeleconsultationEntry;
}): ReactElement {
  const { t } = useTranslation('teleconsultation');
  const navigation = useNavigation<RootNavigation>();
  const { formatDateTime } = useFormatters();
  const { id, visit, patient, doctorName } = entry;
  return (
    <Card
      onPress={() =>
        navigation.navigate('Teleconsultation', { teleconsultationId: id })
      }
    >
      <ListRow
        title={formatFullName(patient)}
        subtitle={`${formatDateTime(getCareTime(visit))} · ${doctorName}`}
        leading={<Avatar person={patient} />}
      />
      {visit.status === 'skipped' && <Badge label={t('list.skipped')} />}
      {visit.status === 'validated' && entry.outcome === null && (
        <Badge label={t('list.noOutcome')} tone="advisory" />
      )}
      {isVisitOpen(visit) && entry.videoUrl === null && (
        <Badge label={t('detail.noLink')} tone="advisory" />
      )}
    </Card>
  );
}

export const TeleconsultationCard = memoByValue(TeleconsultationCardView);
