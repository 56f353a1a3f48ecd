import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { undoValidation } from '../../actions/billing/undoValidation';
import type { Visit } from '../../api/schema';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { showSuccessToast } from '../../utils/toasts';
import { Button } from '../Button';
import { Typography } from '../Typography';

interface UndoValidationFormProps {
  visit: Visit;
  onDone: () => void;
}

export function UndoValidationForm({
  visit,
  onDone,
}: UndoValidationFormProps): ReactElement {
  const { t } = useTranslation('visit');
  const { runAction } = useRuntime();
  const undo = useTask(async () => {
    await runAction(undoValidation, visit.id);
    onDone();
    showSuccessToast(t('undoValidation.done'));
  });
  return (
    <>
      <Typography color="secondaryText">
        {t('undoValidation.message')}
      </Typography>
      <Button
        label={t('undoValidation.confirm')}
        isLoading={undo.isRunning}
        onPress={undo.run}
      />
    </>
  );
}
