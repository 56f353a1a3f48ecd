import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { undoTourMoves } from '../../actions/tour/tourMoves';
import type { UndoScope } from '../../actions/tour/tourMoves';
import { listOptimizedVisits } from '../../database/repositories/tours';
import { getDatePart } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { showSuccessToast } from '../../utils/toasts';
import type { LabeledAction } from '../Button';
import { Notice } from '../Notice';

export function UndoTourNotice({
  date,
}: {
  date: LocalDate;
}): ReactElement | null {
  const { t } = useTranslation('tour');
  const { runAction } = useRuntime();
  const visits = useQuery(listOptimizedVisits, date).data ?? [];
  const undo = useTask(async (scope: UndoScope) => {
    await runAction(undoTourMoves, date, scope);
    showSuccessToast(t('undo.done'));
  });
  if (visits.length === 0) {
    return null;
  }
  const sameDayCount = visits.filter(
    visit => getDatePart(visit.plannedAt) === date,
  ).length;
  const createAction = (scope: UndoScope): LabeledAction => ({
    label: t(`undo.${scope}`),
    onPress: () => undo.run(scope),
  });
  return (
    <Notice
      tone="info"
      glyph={Undo2}
      message={t('undo.message', { count: visits.length })}
      action={sameDayCount > 0 ? createAction('day') : undefined}
      secondaryAction={
        sameDayCount < visits.length ? createAction('followingDays') : undefined
      }
    />
  );
}
