import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deletePatient } from '../../actions/patients/deletePatient';
import type { Patient } from '../../api/schema';
import { getDeletionImpact } from '../../database/repositories/patientDeletion';
import type { DeletionImpact } from '../../database/repositories/patientDeletion';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { showSuccessToast } from '../../utils/toasts';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';

export function DeletePatientButton({
  patient,
}: {
  patient: Patient;
}): ReactElement {
  const { t } = useTranslation(['patients', 'common']);
  const { formatMoney } = useFormatters();
  const navigation = useNavigation<RootNavigation>();
  const { database, runAction } = useRuntime();
  const [impact, setImpact] = useState<DeletionImpact | null>(null);

  const askConfirmation = useTask(async () =>
    setImpact(await getDeletionImpact(database.reader, patient.id)),
  );
  const confirmDeletion = useTask(async () => {
    await runAction(deletePatient, patient.id);
    showSuccessToast(t('deletion.done'));
    navigation.popTo('Tabs', { screen: 'Patients' });
  });

  function describeImpact({
    hasSentInvoice,
    draftTotalCents,
  }: DeletionImpact): string {
    const outcome = t(
      hasSentInvoice ? 'deletion.softMessage' : 'deletion.hardMessage',
    );
    const warning = t('deletion.draftWarning', {
      amount: formatMoney(draftTotalCents),
    });
    return draftTotalCents > 0 ? `${outcome}\n\n${warning}` : outcome;
  }

  return (
    <>
      <Button
        label={t('deletion.action')}
        glyph={Trash}
        variant="danger"
        isCompact
        isLoading={confirmDeletion.isRunning}
        onPress={askConfirmation.run}
      />
      {impact && (
        <ConfirmSheet
          title={t('deletion.title', { name: formatFullName(patient) })}
          message={describeImpact(impact)}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          onConfirm={confirmDeletion.run}
          onClose={() => setImpact(null)}
        />
      )}
    </>
  );
}
