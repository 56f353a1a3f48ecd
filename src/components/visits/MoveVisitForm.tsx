import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { moveVisit } from '../../actions/visits/moveVisit';
import type { Visit } from '../../api/schema';
import { getCareTime } from '../../domain/scoring/performedTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { showSuccessToast } from '../../utils/toasts';
import { Button } from '../Button';
import { DateTimeFields } from './DateTimeFields';

interface MoveVisitFormProps {
  visit: Visit;
  onDone: () => void;
}

export function MoveVisitForm({
  visit,
  onDone,
}: MoveVisitFormProps): ReactElement {
  const { t } = useTranslation('visit');
  const { runAction } = useRuntime();
  const { formatLongDate, formatTime } = useFormatters();
  const [plannedAt, setPlannedAt] = useState(getCareTime(visit));
  const move = useTask(async () => {
    await runAction(moveVisit, visit.id, plannedAt);
    onDone();
    showSuccessToast(
      t('move.done', {
        date: formatLongDate(plannedAt),
        time: formatTime(plannedAt),
      }),
    );
  });
  return (
    <>
      <DateTimeFields value={plannedAt} onChange={setPlannedAt} />
      <Button
        label={t('move.confirm')}
        isLoading={move.isRunning}
        onPress={move.run}
      />
    </>
  );
}
