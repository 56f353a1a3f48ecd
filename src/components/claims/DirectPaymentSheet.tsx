import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recordDirectPayment } from '../../actions/claims/manualPayments';
import type { Payer } from '../../api/schema';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatEuroInput } from '../../utils/defineEuroAmount';
import { showSuccessToast } from '../../utils/toasts';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import {
  FormChoiceField,
  FormDateField,
  FormTextField,
} from '../form/FormFields';
import { Typography } from '../Typography';
import {
  defineDirectPaymentSchema,
  PAYMENT_METHODS,
} from './directPaymentSchema';

interface DirectPaymentSheetProps {
  invoiceId: string;
  payer: Payer;
  dueCents: number;
  onClose: () => void;
}

export function DirectPaymentSheet({
  invoiceId,
  payer,
  dueCents,
  onClose,
}: DirectPaymentSheetProps): ReactElement {
  const { t } = useTranslation(['claims', 'common']);
  const { runAction } = useRuntime();
  const formatters = useFormatters();
  const today = useToday();
  const { form, submit } = useValidatedForm({
    schema: defineDirectPaymentSchema(dueCents, today),
    defaultValues: {
      amountCents: formatEuroInput(dueCents, formatters),
      method: payer === 'patient' ? 'cash' : 'cheque',
      paidOn: today,
    },
    async onSubmit(fields) {
      await runAction(recordDirectPayment, invoiceId, { ...fields, payer });
      showSuccessToast(t('payments.recorded'));
      onClose();
    },
  });

  return (
    <BottomSheet
      title={t(`payments.sheetTitles.${payer}`)}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      {payer !== 'patient' && (
        <Typography color="secondaryText">
          {t('payments.insurerHint')}
        </Typography>
      )}
      <FormTextField
        control={form.control}
        name="amountCents"
        label={t('payments.amount')}
        hint={t('shares.due', { amount: formatters.formatMoney(dueCents) })}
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
