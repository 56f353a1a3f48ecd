import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { endPrescription } from '../../actions/prescriptions/endPrescription';
import { useToday } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { showSuccessToast } from '../../utils/toasts';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { DateField } from '../form/DateField';

interface EndPrescriptionSheetProps {
  prescriptionId: string;
  onClose: () => void;
}

export function EndPrescriptionSheet({
  prescriptionId,
  onClose,
}: EndPrescriptionSheetProps): ReactElement {
  const { t } = useTranslation('prescriptions');
  const { runAction } = useRuntime();
  const [lastCareOn, setLastCareOn] = useState(useToday());
  const submit = useTask(async () => {
    await runAction(endPrescription, prescriptionId, lastCareOn);
    showSuccessToast(t('ending.done'));
    onClose();
  });
  return (
    <BottomSheet
      title={t('ending.action')}
      onClose={onClose}
      footer={
        <Button
          label={t('ending.confirm')}
          variant="danger"
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <DateField
        label={t('ending.lastCareOn')}
        hint={t('ending.hint')}
        value={lastCareOn}
        onChange={setLastCareOn}
      />
    </BottomSheet>
  );
}
