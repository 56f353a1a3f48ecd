import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { tickAllActs } from '../../actions/visits/performedActs';
import { validateAsPlanned } from '../../actions/visits/validateAsPlanned';
import type { RoundEntry } from '../../database/repositories/round';
import { findActiveTeleconsultation } from '../../database/repositories/teleconsultations';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { Button } from '../Button';

interface VisitCardButtonProps {
  entry: RoundEntry;
  isNext: boolean;
}

/** Validates a routine visit. A treatment to tick or a consent to record opens its screen instead. */
export function VisitCardButton({
  entry: { visit, dueTreatments },
  isNext,
}: VisitCardButtonProps): ReactElement {
  const { t } = useTranslation('round');
  const navigation = useNavigation<RootNavigation>();
  const { database, runAction } = useRuntime();
  const isInProgress = visit.status === 'done';

  const openVisit = (): void =>
    navigation.navigate('Visit', { visitId: visit.id });
  const complete = useTask(async () => {
    // The next patient's button takes this position at once; a double tap must not reach it.
    if (!navigation.isFocused()) {
      return;
    }
    const teleconsultation = await findActiveTeleconsultation(
      database.reader,
      visit.id,
    );
    if (teleconsultation?.consentedAt === null) {
      navigation.navigate('Teleconsultation', {
        teleconsultationId: teleconsultation.id,
      });
    } else if (dueTreatments.length > 0) {
      await runAction(tickAllActs, visit.id);
      openVisit();
    } else {
      const invoiceId = await runAction(validateAsPlanned, visit.id);
      navigation.navigate('BillReview', { invoiceId });
    }
  });

  return (
    <Button
      label={t(isInProgress ? 'card.resume' : 'card.doneAsPlanned')}
      glyph={isInProgress ? ArrowRight : Check}
      variant={isNext ? 'primary' : 'secondary'}
      isCompact={!isNext}
      isLoading={complete.isRunning}
      fill
      onPress={isInProgress ? openVisit : complete.run}
    />
  );
}
