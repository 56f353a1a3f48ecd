import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queueAllDrafts } from '../../actions/claims/queueAllDrafts';
import { hasPatientWithSeveralDrafts } from '../../database/repositories/draftGroups';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Layout';
import { DraftGroupsSheet } from './DraftGroupsSheet';

export function DraftActions(): ReactElement {
  const { t } = useTranslation('claims');
  const { runAction } = useRuntime();
  const [openSheet, setOpenSheet] = useState<'groups' | 'sendAll' | null>(null);
  const mayHaveGroups = useQuery(hasPatientWithSeveralDrafts).data;
  const sendAll = useTask(async () => {
    const { queuedCount, blockedCount } = await runAction(queueAllDrafts);
    const queuedText =
      queuedCount > 0 ? t('sendAll.queued', { count: queuedCount }) : '';
    if (blockedCount > 0) {
      showErrorToast(
        `${queuedText} ${t('sendAll.blocked', { count: blockedCount })}`.trim(),
      );
    } else {
      showSuccessToast(queuedText);
    }
  });
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Row gap="small" align="stretch">
        {mayHaveGroups && (
          <Button
            label={t('groups.open')}
            variant="secondary"
            onPress={() => setOpenSheet('groups')}
          />
        )}
        <Button
          label={t('sendAll.label')}
          glyph={mayHaveGroups ? undefined : Send}
          fill
          isLoading={sendAll.isRunning}
          onPress={() => setOpenSheet('sendAll')}
        />
      </Row>
      {openSheet === 'groups' && <DraftGroupsSheet onClose={closeSheet} />}
      {openSheet === 'sendAll' && (
        <ConfirmSheet
          title={t('sendAll.title')}
          message={t('sendAll.message')}
          confirmLabel={t('sendAll.confirm')}
          onConfirm={sendAll.run}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
