import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reinstateShare, writeOffShare } from '../../actions/claims/writeOffs';
import type { PayerBalance } from '../../domain/claims/balances';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Layout';
import { DirectPaymentSheet } from './DirectPaymentSheet';

type ShareAction = 'record' | 'writeOff' | 'reinstate';

interface ShareActionsProps {
  invoiceId: string;
  balance: PayerBalance;
}

/** Settles by hand what one payer still owes on an invoice that has been queued. */
export function ShareActions({
  invoiceId,
  balance: { payer, outstandingCents, writtenOffCents },
}: ShareActionsProps): ReactElement | null {
  const { t } = useTranslation(['claims', 'common']);
  const { runAction } = useRuntime();
  const { formatMoney } = useFormatters();
  const [openSheet, setOpenSheet] = useState<ShareAction | null>(null);
  const writeOff = useTask(() => runAction(writeOffShare, invoiceId, payer));
  const reinstatement = useTask(() =>
    runAction(reinstateShare, invoiceId, payer),
  );
  const closeSheet = (): void => setOpenSheet(null);
  const isDue = outstandingCents > 0;
  if (!isDue && writtenOffCents === 0) {
    return null;
  }

  const renderButton = (
    action: ShareAction,
    onPress: () => void,
  ): ReactElement => (
    <Button
      label={t(`shares.actions.${action}`)}
      accessibilityLabel={`${t(`shares.actions.${action}`)}, ${t(`common:payers.${payer}`)}`}
      variant={action === 'writeOff' ? 'text' : 'secondary'}
      isCompact
      onPress={onPress}
    />
  );

  return (
    <>
      <Row wrap>
        {/* The screen's footer records the patient's payment. */}
        {isDue &&
          payer !== 'patient' &&
          renderButton('record', () => setOpenSheet('record'))}
        {isDue && renderButton('writeOff', () => setOpenSheet('writeOff'))}
        {writtenOffCents > 0 && renderButton('reinstate', reinstatement.run)}
      </Row>
      {openSheet === 'record' && (
        <DirectPaymentSheet
          invoiceId={invoiceId}
          payer={payer}
          dueCents={outstandingCents}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'writeOff' && (
        <ConfirmSheet
          title={t('writeOff.title', { amount: formatMoney(outstandingCents) })}
          message={t('writeOff.message')}
          confirmLabel={t('writeOff.confirm')}
          onConfirm={writeOff.run}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
