import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelTeleconsultation } from '../../actions/teleconsultation/cancelTeleconsultation';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { showSuccessToast } from '../../utils/toasts';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';

export function CancelTeleconsultationButton({
  teleconsultationId,
}: {
  teleconsultationId: string;
}): ReactElement {
  const { t } = useTranslation(['teleconsultation', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = useTask(async () => {
    await runAction(cancelTeleconsultation, teleconsultationId);
    // The visit that led here may have been deleted with it.
    const { routes, index } = navigation.getState();
    navigation.pop(routes[index - 1]?.name === 'Visit' ? 2 : 1);
    showSuccessToast(t('cancel.done'));
  });
  return (
    <>
      <Button
        label={t('cancel.action')}
        glyph={Trash}
        variant="danger"
        isLoading={cancel.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('cancel.title')}
          message={t('cancel.message')}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          onConfirm={cancel.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
