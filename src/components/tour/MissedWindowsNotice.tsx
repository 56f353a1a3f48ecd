import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinuteOfDay } from '../../domain/tour/minutes';
import type { TourProposal } from '../../domain/tour/proposeTour';
import { formatFullName } from '../../utils/names';
import { Notice } from '../Notice';

/** Names the visits that the nurse would reach after their window, even in the best order found. */
export function MissedWindowsNotice({
  proposals,
}: {
  proposals: TourProposal[];
}): ReactElement | null {
  const { t } = useTranslation('tour');
  const lines = proposals
    .flatMap(({ proposed }) => proposed.stops)
    .filter(({ lateMinutes }) => lateMinutes > 0)
    .map(({ stop, lateMinutes }) =>
      t('missed.line', {
        names: stop.visits
          .map(({ patient }) => formatFullName(patient))
          .join(', '),
        minutes: lateMinutes,
        time: formatMinuteOfDay(stop.window.end),
      }),
    );
  return lines.length === 0 ? null : (
    <Notice
      tone="advisory"
      title={t('missed.title', { count: lines.length })}
      message={lines.join('\n')}
    />
  );
}
