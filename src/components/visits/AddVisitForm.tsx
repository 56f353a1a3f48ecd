import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addVisit } from '../../actions/visits/addVisit';
import type { Patient } from '../../api/schema';
import { getDatePart, getTimePart, joinDateAndTime } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { toggleActCode } from '../../domain/visits/actChecklist';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { formatFullName } from '../../utils/names';
import { showSuccessToast } from '../../utils/toasts';
import { ActPicker } from '../acts/ActPicker';
import { Button } from '../Button';
import { UnsavedChangesGuard } from '../form/UnsavedChangesGuard';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Section } from '../Section';
import { DateTimeFields } from './DateTimeFields';

interface AddVisitFormProps {
  patient: Patient;
  /** Defaults to today. */
  date?: LocalDate;
}

export function AddVisitForm({
  patient,
  date,
}: AddVisitFormProps): ReactElement {
  const { t } = useTranslation('visit');
  const navigation = useNavigation();
  const { runAction } = useRuntime();
  const now = useNow();
  const [plannedAt, setPlannedAt] = useState(
    joinDateAndTime(date ?? getDatePart(now), getTimePart(now)),
  );
  const [actCodes, setActCodes] = useState<string[]>([]);
  const save = useTask(async () => {
    await runAction(addVisit, { patientId: patient.id, plannedAt, actCodes });
    navigation.goBack();
    showSuccessToast(t('add.done'));
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('add.title')}
          subtitle={formatFullName(patient)}
        />
      }
      footer={
        <Button
          label={t('add.confirm')}
          isDisabled={actCodes.length === 0}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <DateTimeFields value={plannedAt} onChange={setPlannedAt} />
      <Section title={t('acts.title')}>
        <ActPicker
          selectedCodes={actCodes}
          onToggle={actCode => setActCodes(toggleActCode(actCodes, actCode))}
        />
      </Section>
      <UnsavedChangesGuard isActive={actCodes.length > 0 && !save.isRunning} />
    </Screen>
  );
}
