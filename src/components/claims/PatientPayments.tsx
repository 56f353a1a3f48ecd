import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deletePatientPayment } from '../../actions/claims/patientPayments';
import type { Payment } from '../../api/schema';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

export function PatientPayments({
  payments,
}: {
  payments: Payment[];
}): ReactElement {
  const { t } = useTranslation(['claims', 'common']);
  const { runAction } = useRuntime();
  const { formatMoney, formatDate } = useFormatters();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const deletion = useTask((paymentId: string) =>
    runAction(deletePatientPayment, paymentId),
  );

  return (
    <Section title={t('payments.title')}>
      <Card>
        {payments.map(({ id, amountCents, method, paidOn }) => (
          <ListRow
            key={id}
            title={formatMoney(amountCents)}
            subtitle={`${t(`payments.methods.${method}`)} · ${formatDate(paidOn)}`}
            trailing={
              <IconButton
                glyph={Trash}
                label={t('payments.delete', {
                  amount: formatMoney(amountCents),
                })}
                onPress={() => setSelectedId(id)}
              />
            }
          />
        ))}
      </Card>
      {selectedId !== null && (
        <ConfirmSheet
          title={t('payments.deleteTitle')}
          message={t('payments.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          onConfirm={() => deletion.run(selectedId)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Section>
  );
}
