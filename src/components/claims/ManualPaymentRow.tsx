import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removeManualPayment } from '../../actions/claims/manualPayments';
import type { Payment } from '../../api/schema';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';

export function ManualPaymentRow({
  payment,
}: {
  payment: Payment;
}): ReactElement {
  const { t } = useTranslation(['claims', 'common']);
  const { runAction } = useRuntime();
  const { formatMoney, formatDate } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useTask(() => runAction(removeManualPayment, payment.id));
  const amount = formatMoney(payment.amountCents);
  const action = payment.remittanceId === null ? 'delete' : 'unassign';

  return (
    <>
      <ListRow
        title={`${t(`common:payers.${payment.payer}`)} · ${amount}`}
        subtitle={`${t(`payments.methods.${payment.method}`)} · ${formatDate(payment.paidOn)}`}
        trailing={
          <IconButton
            glyph={action === 'delete' ? Trash : Unlink}
            label={t(`payments.${action}.label`, { amount })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`payments.${action}.title`)}
          message={t(`payments.${action}.message`)}
          confirmLabel={t(`payments.${action}.confirm`)}
          isDestructive={action === 'delete'}
          onConfirm={removal.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
