import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countUnsentWork } from '../../database/repositories/unsentWork';
import { useAuthState } from '../../hooks/useAuthState';
import { useQuery } from '../../hooks/useQuery';
import { useRestartRuntime } from '../../hooks/useRestartRuntime';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { signOut } from '../../runtime/signOut';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { QueryContent } from '../QueryContent';
import { Typography } from '../Typography';

function SignOutActions({
  hasUnsentWork,
}: {
  hasUnsentWork: boolean;
}): ReactElement {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const restartRuntime = useRestartRuntime();
  const isSignedIn = useAuthState(state => state.session !== null);
  const sendNow = useTask(() => runtime.sync.synchronize());
  return (
    <>
      {hasUnsentWork && isSignedIn && (
        <Button
          label={t('signOut.sendNow')}
          isLoading={sendNow.isRunning}
          onPress={sendNow.run}
        />
      )}
      <Button
        label={t(hasUnsentWork ? 'signOut.confirmLoss' : 'signOut.confirm')}
        variant="danger"
        onPress={() => restartRuntime(signOut)}
      />
    </>
  );
}

export function SignOutSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const unsentCountQuery = useQuery(countUnsentWork);
  return (
    <BottomSheet
      title={t('signOut.title')}
      onClose={onClose}
      footer={
        <>
          {unsentCountQuery.data !== undefined && (
            <SignOutActions hasUnsentWork={unsentCountQuery.data > 0} />
          )}
          <Button
            label={t('common:actions.cancel')}
            variant="text"
            onPress={onClose}
          />
        </>
      }
    >
      <QueryContent query={unsentCountQuery}>
        {count =>
          count > 0 ? (
            <Notice
              tone="blocking"
              title={t('signOut.unsentTitle', { count })}
              message={t('signOut.unsentMessage')}
            />
          ) : (
            <Typography color="secondaryText">
              {t('signOut.message')}
            </Typography>
          )
        }
      </QueryContent>
    </BottomSheet>
  );
}
