import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deletePrescription } from '../../actions/prescriptions/deletePrescription';
import { reopenPrescription } from '../../actions/prescriptions/endPrescription';
import type { Prescription } from '../../api/schema';
import { hasRecordedCare } from '../../database/repositories/patientVisits';
import { getLastCareOn } from '../../domain/scheduling/carePeriod';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { showSuccessToast } from '../../utils/toasts';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { MenuSection } from '../MenuSection';
import { EndPrescriptionSheet } from './EndPrescriptionSheet';
import { SuspendCareSheet } from './SuspendCareSheet';

export function PrescriptionActions({
  prescription,
}: {
  prescription: Prescription;
}): ReactElement {
  const { t } = useTranslation(['prescriptions', 'common']);
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { runAction } = useRuntime();
  const { id, patientId, startOn, status } = prescription;
  const isDeletable =
    useQuery(hasRecordedCare, { id, patientId, startOn }).data === false;
  const [openSheet, setOpenSheet] = useState<
    'suspend' | 'end' | 'delete' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);

  const reopen = useTask(async () => {
    await runAction(reopenPrescription, id);
    showSuccessToast(t('suspension.resumed'));
  });
  const confirmDeletion = useTask(async () => {
    await runAction(deletePrescription, id);
    showSuccessToast(t('deletion.done'));
    navigation.goBack();
  });

  return (
    <>
      <MenuSection title={t('detail.actions')}>
        <ListRow
          title={t('suspension.action')}
          subtitle={t('suspension.summary')}
          leading={<IconCircle glyph={CirclePause} />}
          onPress={() => setOpenSheet('suspend')}
        />
        {status === 'active' ? (
          <ListRow
            title={t('ending.action')}
            subtitle={t('ending.summary')}
            leading={<IconCircle glyph={CircleStop} />}
            onPress={() => setOpenSheet('end')}
          />
        ) : (
          <ListRow
            title={t('ending.reopen')}
            subtitle={t('ending.reopenSummary', {
              date: formatDate(
                getLastCareOn({ ...prescription, endedOn: null }),
              ),
            })}
            leading={<IconCircle glyph={CirclePlay} />}
            onPress={reopen.run}
          />
        )}
        {isDeletable && (
          <ListRow
            title={t('deletion.action')}
            subtitle={t('deletion.summary')}
            leading={<IconCircle glyph={Trash} tone="blocking" />}
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </MenuSection>
      {openSheet === 'suspend' && (
        <SuspendCareSheet prescription={prescription} onClose={closeSheet} />
      )}
      {openSheet === 'end' && (
        <EndPrescriptionSheet prescriptionId={id} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('deletion.title')}
          message={t('deletion.message')}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          onConfirm={confirmDeletion.run}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
