import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recordPatientPayment } from '../../actions/claims/patientPayments';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../utils/toasts';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import {
  FormChoiceField,
  FormDateField,
  FormTextField,
} from '../form/FormFields';
import {
  definePatientPaymentSchema,
  PAYMENT_METHODS,
} from './patientPaymentSchema';

interface PatientPaymentSheetProps {
  invoiceId: string;
  dueCents: number;
  onClose: () => void;
}

export function PatientPaymentSheet({
  invoiceId,
  dueCents,
  onClose,
}: PatientPaymentSheetProps): ReactElement {
  const { t } = useTranslation(['claims', 'common']);
  const { runAction } = useRuntime();
  const { formatMoney, formatNumber } = useFormatters();
  const today = useToday();
  const decimalSeparator = formatNumber(0.5).charAt(1);
  const { form, submit } = useValidatedForm({
    schema: definePatientPaymentSchema(dueCents, today),
    defaultValues: {
      amountCents: (dueCents / 100).toFixed(2).replace('.', decimalSeparator),
      method: 'cash',
      paidOn: today,
    },
    async onSubmit(fields) {
      await runAction(recordPatientPayment, invoiceId, fields);
      showSuccessToast(t('payments.recorded'));
      onClose();
    },
  });

  return (
    <BottomSheet
      title={t('payments.sheetTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="amountCents"
        label={t('payments.amount')}
        hint={t('shares.due', { amount: formatMoney(dueCents) })}
        unit="€"
        inputMode="decimal"
      />
      <FormChoiceField
        control={form.control}
        name="method"
        label={t('payments.method')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`payments.methods.${value}`),
        }))}
      />
      <FormDateField
        control={form.control}
        name="paidOn"
        label={t('payments.date')}
      />
    </BottomSheet>
  );
}
