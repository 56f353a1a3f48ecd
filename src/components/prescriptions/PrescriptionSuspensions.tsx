import CirclePause from 'lucide-react-native/icons/circle-pause';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resumeCare } from '../../actions/prescriptions/resumeCare';
import type { Prescription, Suspension } from '../../api/schema';
import type { LocalDate } from '../../domain/dates';
import { findSuspension } from '../../domain/scheduling/carePeriod';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { showSuccessToast } from '../../utils/toasts';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { MenuSection } from '../MenuSection';

export function PrescriptionSuspensions({
  prescription,
}: {
  prescription: Prescription;
}): ReactElement {
  const { t } = useTranslation(['prescriptions', 'common']);
  const { formatDate } = useFormatters();
  const { runAction } = useRuntime();
  const today = useToday();
  const currentSuspension = findSuspension(prescription, today);
  const [suspensionToRemove, setSuspensionToRemove] =
    useState<Suspension | null>(null);
  const resume = useTask(
    async (suspension: Suspension, resumeOn: LocalDate) => {
      await runAction(resumeCare, prescription.patientId, suspension, resumeOn);
      showSuccessToast(t('suspension.resumed'));
    },
  );

  return (
    <>
      <MenuSection title={t('sections.suspensions')}>
        {prescription.suspensions.map(suspension => (
          <ListRow
            key={suspension.startOn}
            title={t('period', {
              start: formatDate(suspension.startOn),
              end: formatDate(suspension.endOn),
            })}
            leading={<IconCircle glyph={CirclePause} tone="advisory" />}
            trailing={
              <IconButton
                glyph={X}
                label={t('suspension.remove')}
                onPress={() => setSuspensionToRemove(suspension)}
              />
            }
          />
        ))}
        {currentSuspension && (
          <Button
            label={t('suspension.resume')}
            variant="text"
            isCompact
            onPress={() => resume.run(currentSuspension, today)}
          />
        )}
      </MenuSection>
      {suspensionToRemove && (
        <ConfirmSheet
          title={t('suspension.remove')}
          message={t('suspension.removeMessage')}
          confirmLabel={t('common:actions.confirm')}
          onConfirm={() =>
            resume.run(suspensionToRemove, suspensionToRemove.startOn)
          }
          onClose={() => setSuspensionToRemove(null)}
        />
      )}
    </>
  );
}
