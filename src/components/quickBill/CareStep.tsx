import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema';
import { listPrescriptions } from '../../database/repositories/prescriptions';
import { getDatePart, getTimePart } from '../../domain/dates';
import {
  createVisitAct,
  toggleActCode,
} from '../../domain/visits/actChecklist';
import { getDefaultTravel } from '../../domain/visits/careEntries';
import type { CareDetails } from '../../domain/visits/careEntries';
import type { QuickBillCare } from '../../domain/visits/quickBillInput';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { useQuery } from '../../hooks/useQuery';
import { formatFullName } from '../../utils/names';
import { ActPicker } from '../acts/ActPicker';
import { Button } from '../Button';
import { FoldableSection } from '../form/FoldableSection';
import { ToggleField } from '../form/ToggleField';
import { CareDetailFields } from '../visits/CareDetailFields';
import { PatientNotices } from '../visits/PatientNotices';
import { useTravelSummary } from '../visits/TravelField';
import { QuickBillStep } from './QuickBillStep';

interface CareStepProps {
  patient: Patient;
  care: QuickBillCare;
  isSaving: boolean;
  onChange: (care: QuickBillCare) => void;
  onBack: () => void;
  /** Receives the acts that go on a new prescription, if any. */
  onContinue: (prescribedCodes: string[]) => void;
}

export function CareStep({
  patient,
  care,
  isSaving,
  onChange,
  onBack,
  onContinue,
}: CareStepProps): ReactElement {
  const { t } = useTranslation(['round', 'visit', 'common']);
  const { actCodes, details } = care;
  const date = getDatePart(details.performedAt);
  const travelSummary =
    useTravelSummary(details.travel) ?? t('visit:travel.none');
  const { findAct } = useActCatalogue(date);
  const prescriptions = useQuery(listPrescriptions, patient.id).data;

  const uncoveredCodes = actCodes.filter(
    actCode =>
      findAct(actCode)?.requiresPrescription !== false &&
      createVisitAct(actCode, prescriptions ?? [], date).prescriptionId ===
        null,
  );
  const isCovered = actCodes.length > 0 && uncoveredCodes.length === 0;
  const prescribedCodes =
    isCovered && care.hasNewPrescription ? actCodes : uncoveredCodes;
  const isLastStep = isCovered && !care.hasNewPrescription;

  function changeDetails(changes: Partial<CareDetails>): void {
    const updated = { ...details, ...changes };
    if (updated.careLocation !== details.careLocation) {
      updated.travel = getDefaultTravel(updated, patient);
    }
    onChange({ ...care, details: updated });
  }

  const option = isCovered && (
    <ToggleField
      label={t('quickBill.newPrescription')}
      hint={t('quickBill.newPrescriptionHint')}
      value={care.hasNewPrescription}
      onChange={hasNewPrescription => onChange({ ...care, hasNewPrescription })}
    />
  );
  const button = (
    <Button
      label={t(isLastStep ? 'visit:validate' : 'common:actions.next')}
      isDisabled={actCodes.length === 0 || prescriptions === undefined}
      isLoading={isSaving}
      onPress={() => onContinue(prescribedCodes)}
    />
  );
  return (
    <QuickBillStep
      title={formatFullName(patient)}
      stepNumber={2}
      stepCount={isLastStep ? 2 : 3}
      footer={{ onBack, button, option }}
    >
      <PatientNotices patient={patient} />
      <FoldableSection
        title={t('visit:details.title')}
        summary={`${getTimePart(details.performedAt)} · ${travelSummary}`}
        glyph={Clock}
      >
        <CareDetailFields details={details} onChange={changeDetails} />
      </FoldableSection>
      <ActPicker
        selectedCodes={actCodes}
        onToggle={actCode =>
          onChange({ ...care, actCodes: toggleActCode(actCodes, actCode) })
        }
      />
    </QuickBillStep>
  );
}
