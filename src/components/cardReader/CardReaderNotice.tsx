import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardReadFailure } from '../../hooks/useCardRead';
import { useServices } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import type { LabeledAction } from '../Button';
import { Notice } from '../Notice';

/** Explains why the reader gave no card, and what to do about it. */
export function CardReaderNotice({
  failure,
}: {
  failure: CardReadFailure;
}): ReactElement {
  const { t } = useTranslation(['cardReader', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const { linkOpener } = useServices();
  const openSettings = useTask(() => linkOpener.openAppSettings());
  const actions: Partial<Record<CardReadFailure, LabeledAction>> = {
    permission_denied: {
      label: t('common:actions.openSettings'),
      onPress: openSettings.run,
    },
    not_paired: {
      label: t('pairing.pair'),
      onPress: () => navigation.navigate('CardReader'),
    },
  };
  return (
    <Notice
      tone="advisory"
      title={t(`failures.${failure}.title`)}
      message={t(`failures.${failure}.message`)}
      action={actions[failure]}
    />
  );
}
