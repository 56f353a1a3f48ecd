import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteDirectPayment } from '../../actions/claims/directPayments';
import type { Payment } from '../../api/schema';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';

export function DirectPaymentRow({
  payment,
}: {
  payment: Payment;
}): ReactElement {
  const { t } = useTranslation(['claims', 'common']);
  const { runAction } = useRuntime();
  const { formatMoney, formatDate } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useTask(() => runAction(deleteDirectPayment, payment.id));
  const amount = formatMoney(payment.amountCents);

  return (
    <>
      <ListRow
        title={`${t(`common:payers.${payment.payer}`)} · ${amount}`}
        subtitle={`${t(`payments.methods.${payment.method}`)} · ${formatDate(payment.paidOn)}`}
        trailing={
          <IconButton
            glyph={Trash}
            label={t('payments.delete', { amount })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('payments.deleteTitle')}
          message={t('payments.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          onConfirm={deletion.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
