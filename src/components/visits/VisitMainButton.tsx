import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { validateVisit } from '../../actions/billing/validateVisit';
import { restoreVisit } from '../../actions/visits/skipVisit';
import type { RoundEntry } from '../../database/repositories/round';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { showSuccessToast } from '../../utils/toasts';
import { Button } from '../Button';

export function VisitMainButton({
  entry: { visit, isFrozen },
}: {
  entry: RoundEntry;
}): ReactElement {
  const { t } = useTranslation('visit');
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const validate = useTask(async () => {
    const invoiceId = await runAction(validateVisit, visit.id);
    // Bill review links back to its visit; pop returns to it instead of stacking another.
    navigation.navigate('BillReview', { invoiceId }, { pop: true });
  });
  const restore = useTask(async () => {
    await runAction(restoreVisit, visit.id);
    showSuccessToast(t('skip.restored'));
  });

  if (visit.status === 'skipped') {
    return <Button label={t('skip.restore')} onPress={restore.run} />;
  }
  if (visit.invoiceId !== null && isFrozen) {
    const params = { invoiceId: visit.invoiceId };
    return (
      <Button
        label={t('viewClaim')}
        onPress={() => navigation.navigate('ClaimDetail', params)}
      />
    );
  }
  return (
    <Button
      label={t('validate')}
      isLoading={validate.isRunning}
      onPress={validate.run}
    />
  );
}
