import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema';
import type { LocalDateTime } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { formatFullName } from '../../utils/names';
import { Button } from '../Button';
import { ChoiceField } from '../form/ChoiceField';
import { FoldableSection } from '../form/FoldableSection';
import { PhotoField } from '../photos/PhotoField';
import { ActFields } from '../prescriptions/ActFields';
import { BillingFields } from '../prescriptions/BillingFields';
import { PeriodFields } from '../prescriptions/PeriodFields';
import { PrescriberFields } from '../prescriptions/PrescriberFields';
import { Typography } from '../Typography';
import { QuickBillStep } from './QuickBillStep';
import type { QuickPrescription } from './useQuickPrescription';

interface PrescriptionStepProps {
  patient: Patient;
  performedAt: LocalDateTime;
  prescription: QuickPrescription;
  onBack: () => void;
}

export function PrescriptionStep({
  patient,
  performedAt,
  prescription: { form, submit, isSeries, selectSeries },
  onBack,
}: PrescriptionStepProps): ReactElement {
  const { t } = useTranslation(['round', 'visit']);
  const { formatDateTime } = useFormatters();
  const photoIds = useController({
    control: form.control,
    name: 'photoIds',
  }).field;
  const button = (
    <Button
      label={t('visit:validate')}
      isLoading={submit.isRunning}
      onPress={submit.run}
    />
  );
  return (
    <QuickBillStep
      title={t('quickBill.prescription')}
      stepNumber={3}
      footer={{ onBack, button }}
    >
      <Typography variant="secondary">{`${formatFullName(patient)} · ${formatDateTime(performedAt)}`}</Typography>
      <PhotoField photoIds={photoIds.value} onChange={photoIds.onChange} />
      <ChoiceField
        label={t('quickBill.kind')}
        options={[
          { value: false, label: t('quickBill.isolated') },
          { value: true, label: t('quickBill.series') },
        ]}
        value={isSeries}
        onChange={selectSeries}
      />
      {isSeries && <PeriodFields form={form} />}
      {isSeries && <ActFields form={form} />}
      <PrescriberFields form={form} patientId={patient.id} />
      <FoldableSection
        title={t('quickBill.mentions')}
        summary={t('quickBill.mentionsSummary')}
        glyph={ReceiptEuro}
      >
        <BillingFields form={form} />
      </FoldableSection>
    </QuickBillStep>
  );
}
