import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editBilledVisits } from '../../actions/billing/editBilledVisits';
import type { Visit } from '../../api/schema';
import { getTimePart, joinDateAndTime } from '../../domain/dates';
import { getCareDate, getCareTime } from '../../domain/scoring/performedTime';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { DateField } from '../form/DateField';
import { TimeField } from '../form/TimeField';
import { Typography } from '../Typography';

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
  const [date, setDate] = useState(getCareDate(visit));
  const [time, setTime] = useState(getTimePart(getCareTime(visit)));
  const save = useTask(async () => {
    await runAction(editBilledVisits, [visit.id], {
      performedAt: joinDateAndTime(date, time),
    });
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
      <DateField label={t('review.date')} value={date} onChange={setDate} />
      <TimeField label={t('review.time')} value={time} onChange={setTime} />
    </BottomSheet>
  );
}
