import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema';
import { useToday } from '../../hooks/useNow';
import { formatFullName } from '../../utils/names';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Typography } from '../Typography';
import { PatientAccess } from '../visits/PatientAccess';
import { useBirthSummary } from './useBirthSummary';

export function PatientIdentityCard({
  patient,
}: {
  patient: Patient;
}): ReactElement {
  const { t } = useTranslation('patients');
  const birthSummary = useBirthSummary(patient.birthDate, useToday());
  const { fullExemption, isPalliative } = patient;
  return (
    <Card>
      <Row>
        <Avatar person={patient} />
        <Column gap="none" fill>
          <Typography variant="screenTitle" role="heading">
            {formatFullName(patient)}
          </Typography>
          <Typography variant="secondary">{birthSummary}</Typography>
        </Column>
      </Row>
      {(fullExemption || isPalliative) && (
        <Row wrap gap="tiny">
          {fullExemption && (
            <Badge tone="success" label={t('fields.fullExemption')} />
          )}
          {isPalliative && (
            <Badge tone="info" label={t('fields.isPalliative')} />
          )}
        </Row>
      )}
      <PatientAccess patient={patient} />
    </Card>
  );
}
