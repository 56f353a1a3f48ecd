import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PatientSummary } from '../../database/repositories/patients';
import { addLocalDays, countDaysBetween } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { ENDING_SOON_DAYS } from '../../domain/prescriptions/prescriptionState';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { memoByValue } from '../memoByValue';
import { Typography } from '../Typography';
import { useBirthSummary } from './useBirthSummary';

interface PatientCardProps {
  patient: PatientSummary;
  today: LocalDate;
}

function PatientBadges({
  patient,
  today,
}: PatientCardProps): ReactElement | null {
  const { t } = useTranslation('patients');
  const { formatDateAs } = useFormatters();
  const { careEndOn, hasDuplicate, fundCode } = patient;
  const lastCareOn =
    careEndOn !== null && careEndOn > today
      ? addLocalDays(careEndOn, -1)
      : null;
  if (lastCareOn === null && !hasDuplicate && fundCode !== null) {
    return null;
  }
  return (
    <Row wrap gap="tiny">
      {lastCareOn !== null && (
        <Badge
          tone={
            countDaysBetween(today, lastCareOn) <= ENDING_SOON_DAYS
              ? 'advisory'
              : 'success'
          }
          label={t('badges.inCare', {
            date: formatDateAs(lastCareOn, 'dd/MM'),
          })}
        />
      )}
      {hasDuplicate && <Badge tone="advisory" label={t('badges.duplicate')} />}
      {fundCode === null && (
        <Badge tone="blocking" label={t('badges.fundCodeMissing')} />
      )}
    </Row>
  );
}

export const PatientCard = memoByValue(
  ({ patient, today }: PatientCardProps) => {
    const navigation = useNavigation<RootNavigation>();
    const birthSummary = useBirthSummary(patient.birthDate, today);
    return (
      <Card
        onPress={() =>
          navigation.navigate('PatientDetail', { patientId: patient.id })
        }
      >
        <Row>
          <Avatar person={patient} />
          <Column gap="tiny" fill>
            <Column gap="none">
              <Typography variant="cardTitle">
                {formatFullName(patient)}
              </Typography>
              <Typography variant="secondary">{birthSummary}</Typography>
            </Column>
            <PatientBadges patient={patient} today={today} />
          </Column>
          <Icon glyph={ChevronRight} color="secondaryText" />
        </Row>
      </Card>
    );
  },
);
