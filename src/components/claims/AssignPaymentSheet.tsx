import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { assignPayment } from '../../actions/claims/manualPayments';
import type { Payment } from '../../api/schema';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { withMessage } from '../../localization/describeIssue';
import type { RootNavigation } from '../../navigation/types';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FormTextField } from '../form/FormFields';

const assignmentSchema = z.object({
  invoiceNumber: z
    .string()
    .trim()
    .refine(
      text => /^\d{1,9}$/.test(text),
      withMessage('claims:errors.invalidNumber'),
    )
    .transform(Number),
});

interface AssignPaymentSheetProps {
  payment: Payment;
  onClose: () => void;
}

/** Opens the chosen claim, where the nurse sees the result and can undo it. */
export function AssignPaymentSheet({
  payment,
  onClose,
}: AssignPaymentSheetProps): ReactElement {
  const { t } = useTranslation('claims');
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const { formatMoney } = useFormatters();
  const { form, submit } = useValidatedForm({
    schema: assignmentSchema,
    defaultValues: { invoiceNumber: '' },
    async onSubmit({ invoiceNumber }) {
      const invoiceId = await runAction(
        assignPayment,
        payment.id,
        invoiceNumber,
      );
      onClose();
      navigation.navigate('ClaimDetail', { invoiceId });
    },
  });

  return (
    <BottomSheet
      title={t('assignment.title', {
        amount: formatMoney(payment.amountCents),
      })}
      onClose={onClose}
      footer={
        <Button
          label={t('assignment.confirm')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="invoiceNumber"
        label={t('assignment.number')}
        inputMode="numeric"
      />
    </BottomSheet>
  );
}
