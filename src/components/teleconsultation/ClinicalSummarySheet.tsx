import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getClinicalSummary } from '../../database/repositories/clinicalSummary';
import type { ClinicalSummary } from '../../database/repositories/clinicalSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { buildPdf } from '../../utils/pdf/buildPdf';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { QueryContent } from '../QueryContent';
import { Section } from '../Section';
import { Typography } from '../Typography';
import {
  describeClinicalPdf,
  describeClinicalSummary,
} from './describeClinicalSummary';

interface ClinicalSummarySheetProps {
  patientId: string;
  hasConsent: boolean;
  onClose: () => void;
}

export function ClinicalSummarySheet({
  patientId,
  hasConsent,
  onClose,
}: ClinicalSummarySheetProps): ReactElement {
  const { t } = useTranslation(['teleconsultation', 'vitals']);
  const formatters = useFormatters();
  const services = useServices();
  const today = useToday();
  const query = useQuery(getClinicalSummary, patientId, today);
  const share = useTask(async (summary: ClinicalSummary) =>
    services.documents.shareFile({
      fileName: `${t('summary.fileName')}-${today}.pdf`,
      mimeType: 'application/pdf',
      bytes: await buildPdf(
        services.documents,
        describeClinicalPdf(summary, t, formatters),
      ),
    }),
  );
  return (
    <BottomSheet
      title={t('summary.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('summary.share')}
          glyph={Share}
          isDisabled={!hasConsent || !query.data}
          isLoading={share.isRunning}
          onPress={() => query.data && share.run(query.data)}
        />
      }
    >
      {!hasConsent && (
        <Notice tone="info" message={t('summary.needsConsent')} />
      )}
      <QueryContent query={query}>
        {summary => (
          <>
            {summary.patient.allergies !== null && (
              <Notice
                tone="blocking"
                title={t('summary.allergies')}
                message={summary.patient.allergies}
              />
            )}
            {describeClinicalSummary(summary, t, formatters).map(
              ({ title, emptyText, rows }) => (
                <Section key={title} title={title}>
                  {rows.length === 0 && (
                    <Typography color="secondaryText">{emptyText}</Typography>
                  )}
                  {rows.map(({ name, value, detail }, index) => (
                    <ListRow
                      key={index}
                      title={`${name} · ${value}`}
                      subtitle={detail}
                    />
                  ))}
                </Section>
              ),
            )}
          </>
        )}
      </QueryContent>
    </BottomSheet>
  );
}
