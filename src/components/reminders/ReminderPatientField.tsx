import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOptionalRecord } from '../../database/repositories/optionalRecord';
import { useQuery } from '../../hooks/useQuery';
import { formatFullName } from '../../utils/names';
import { BottomSheet } from '../BottomSheet';
import { FieldBox, FieldBoxButton } from '../form/FieldBox';
import { FieldFrame } from '../form/FieldFrame';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { PatientPicker } from '../patients/PatientPicker';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

interface ReminderPatientFieldProps {
  patientId: string | null;
  onChange: (patientId: string | null) => void;
}

export function ReminderPatientField({
  patientId,
  onChange,
}: ReminderPatientFieldProps): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const patient = useQuery(
    getOptionalRecord<'patient'>,
    'patient',
    patientId,
  ).data;
  const name = patient ? formatFullName(patient) : undefined;

  function pickPatient({ id }: { id: string }): void {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <FieldFrame label={t('form.patient')} isOptional>
      <FieldBox isFocused={isOpen} hasError={false}>
        <Column fill>
          <Touchable
            aria-label={t('form.patient')}
            aria-valuetext={name}
            onPress={() => setIsOpen(true)}
          >
            <Row gap="small">
              <Icon glyph={UserRound} color="secondaryText" size={18} />
              <Typography color={name ? 'text' : 'secondaryText'}>
                {name ?? t('common:fields.choose')}
              </Typography>
            </Row>
          </Touchable>
        </Column>
        {patientId !== null && (
          <FieldBoxButton
            glyph={X}
            label={t('form.removePatient')}
            onPress={() => onChange(null)}
          />
        )}
      </FieldBox>
      {isOpen && (
        <BottomSheet
          title={t('form.choosePatient')}
          onClose={() => setIsOpen(false)}
        >
          <PatientPicker selectedId={patientId} onPick={pickPatient} />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}
