import type { TFunction } from 'i18next';
import { sumSavings } from '../../domain/tour/proposeTour';
import type { TourProposal } from '../../domain/tour/proposeTour';
import type { Formatters } from '../../utils/formatters';

export function describeSavings(
  proposals: TourProposal[],
  t: TFunction<'tour'>,
  { formatNumber }: Formatters,
): string {
  if (proposals.every(({ moves }) => moves.length === 0)) {
    return t('savings.none');
  }
  const { km, minutes } = sumSavings(proposals);
  if (km === 0) {
    return t('savings.sameDistance');
  }
  return km > 0
    ? t('savings.shorter', {
        km: formatNumber(km),
        minutes: Math.max(0, minutes),
      })
    : t('savings.longer', { km: formatNumber(-km) });
}
