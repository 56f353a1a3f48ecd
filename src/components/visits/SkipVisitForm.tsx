import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { skipVisit } from '../../actions/visits/skipVisit';
import type { SkipReason, Visit } from '../../api/schema';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { showSuccessToast } from '../../utils/toasts';
import { Button } from '../Button';
import { Typography } from '../Typography';

const SKIP_REASONS: SkipReason[] = [
  'patient_absent',
  'hospitalized',
  'refused',
  'other',
];

interface SkipVisitFormProps {
  visit: Visit;
  onDone: () => void;
}

export function SkipVisitForm({
  visit,
  onDone,
}: SkipVisitFormProps): ReactElement {
  const { t } = useTranslation('visit');
  const { runAction } = useRuntime();
  const skip = useTask(async (reason: SkipReason) => {
    await runAction(skipVisit, visit.id, reason);
    onDone();
    showSuccessToast(t('skip.done'));
  });
  return (
    <>
      <Typography color="secondaryText">{t('skip.message')}</Typography>
      {SKIP_REASONS.map(reason => (
        <Button
          key={reason}
          variant="secondary"
          label={t(`skipReasons.${reason}`)}
          onPress={() => skip.run(reason)}
        />
      ))}
    </>
  );
}
