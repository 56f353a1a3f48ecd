import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  recordConsent,
  recordOutcome,
} from '../../actions/teleconsultation/recordTeleconsultation';
import type { TeleconsultationEntry } from '../../database/repositories/teleconsultations';
import { useEntryAction } from '../../hooks/useEntryAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button } from '../Button';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ToggleField } from '../form/ToggleField';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { NoteSheet } from '../visits/NoteSheet';
import { AppointmentSheet } from './AppointmentSheet';
import { ClinicalSummarySheet } from './ClinicalSummarySheet';

const MAX_OUTCOME_LENGTH = 2000;

/** Consent, the summary, the call and its outcome, in the order in which they happen. */
export function ConsultationSteps({
  entry,
}: {
  entry: TeleconsultationEntry;
}): ReactElement {
  const { t } = useTranslation('teleconsultation');
  const { formatDateTime } = useFormatters();
  const openLink = useOpenLink();
  const saveConsent = useEntryAction(recordConsent);
  const [openSheet, setOpenSheet] = useState<
    'summary' | 'link' | 'outcome' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id, patientId, consentedAt, videoUrl, outcome } = entry;
  const hasConsent = consentedAt !== null;
  return (
    <>
      <Section title={t('detail.call')}>
        <Card>
          <ToggleField
            label={t('consent.label')}
            hint={
              hasConsent
                ? t('consent.given', { time: formatDateTime(consentedAt) })
                : t('consent.hint')
            }
            value={hasConsent}
            onChange={hasConsented => saveConsent(id, hasConsented)}
          />
          <Divider />
          <ListRow
            title={t('summary.title')}
            subtitle={t('summary.hint')}
            leading={<IconCircle glyph={HeartPulse} />}
            onPress={() => setOpenSheet('summary')}
          />
          {videoUrl === null ? (
            <Button
              label={t('detail.addLink')}
              glyph={Video}
              variant="secondary"
              onPress={() => setOpenSheet('link')}
            />
          ) : (
            <Button
              label={t('detail.join')}
              glyph={Video}
              variant="secondary"
              isDisabled={!hasConsent}
              onPress={() => openLink(videoUrl)}
            />
          )}
        </Card>
      </Section>
      <Card>
        <ListRow
          title={t('outcome.title')}
          subtitle={outcome ?? t('outcome.hint')}
          leading={<IconCircle glyph={NotebookPen} />}
          onPress={() => setOpenSheet('outcome')}
        />
      </Card>
      {openSheet === 'summary' && (
        <ClinicalSummarySheet
          patientId={patientId}
          hasConsent={hasConsent}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'link' && (
        <AppointmentSheet teleconsultation={entry} onClose={closeSheet} />
      )}
      {openSheet === 'outcome' && (
        <NoteSheet
          title={t('outcome.title')}
          hint={t('outcome.hint')}
          maxLength={MAX_OUTCOME_LENGTH}
          note={outcome}
          saveAction={recordOutcome}
          recordId={id}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
