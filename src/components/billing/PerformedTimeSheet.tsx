import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editBilledVisits } from '../../actions/billing/editBilledVisits';
import type { Visit } from '../../api/schema';
import { getCareTime } from '../../domain/scoring/performedTime';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Typography } from '../Typography';
import { DateTimeFields } from '../visits/DateTimeFields';

interface PerformedTimeSheetProps {
  visit: Visit;
  onClose: () => void;
}

export function PerformedTimeSheet({
  visit,
  onClose,
}: PerformedTimeSheetProps): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const { runAction } = useRuntime();
  const [performedAt, setPerformedAt] = useState(getCareTime(visit));
  const save = useTask(async () => {
    await runAction(editBilledVisits, [visit.id], { performedAt });
    onClose();
  });
  return (
    <BottomSheet
      title={t('review.timeTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <Typography color="secondaryText">{t('review.timeHint')}</Typography>
      <DateTimeFields value={performedAt} onChange={setPerformedAt} />
    </BottomSheet>
  );
}
