import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recordCare } from '../../actions/visits/recordCare';
import type { RoundEntry } from '../../database/repositories/round';
import { resolvePerformedAt } from '../../domain/scoring/performedTime';
import { getVisitTravel } from '../../domain/visits/careEntries';
import { useEntryAction } from '../../hooks/useEntryAction';
import { useNow } from '../../hooks/useNow';
import { Card } from '../Card';
import { Section } from '../Section';
import { VisitVitals } from '../vitals/VisitVitals';
import { ActChecklist } from './ActChecklist';
import { CareDetailFields } from './CareDetailFields';
import { TreatmentChecklist } from './TreatmentChecklist';

export type VisitFocusField = 'performedActs' | 'performedAt' | 'travel';

interface VisitEditorProps {
  entry: RoundEntry;
  /** The field that the nurse came to fix. Its section is shown first. */
  focusField?: VisitFocusField;
}

/** Holds no state of its own: each entry goes to the database as it is made. */
export function VisitEditor({
  entry,
  focusField = 'performedActs',
}: VisitEditorProps): ReactElement {
  const { t } = useTranslation('visit');
  const { visit, patient } = entry;
  const now = useNow();
  const saveCare = useEntryAction(recordCare);
  const startsWithActs = focusField === 'performedActs';
  const detailFields = (
    <Section title={t('details.title')}>
      <Card>
        <CareDetailFields
          details={{
            ...visit,
            performedAt: resolvePerformedAt(visit, now),
            travel: getVisitTravel(visit, patient),
          }}
          onChange={changes => saveCare(visit.id, changes)}
        />
      </Card>
    </Section>
  );
  return (
    <>
      {!startsWithActs && detailFields}
      <ActChecklist visit={visit} />
      <TreatmentChecklist entry={entry} />
      <VisitVitals visit={visit} />
      {startsWithActs && detailFields}
    </>
  );
}
