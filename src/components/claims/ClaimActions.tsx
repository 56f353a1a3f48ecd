import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { passShareToPatient } from '../../actions/claims/passShareToPatient';
import {
  canCorrectClaim,
  canPassShareToPatient,
  getPayableCents,
} from '../../domain/claims/balances';
import type { Claim } from '../../domain/claims/balances';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import type { RootNavigation } from '../../navigation/types';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { CorrectionButton } from './CorrectionButton';
import { DirectPaymentSheet } from './DirectPaymentSheet';

function isAwaitingNurse(claim: Claim): boolean {
  return claim.status === 'draft' || canCorrectClaim(claim);
}

export function hasClaimActions(claim: Claim): boolean {
  return isAwaitingNurse(claim) || getPayableCents(claim, 'patient') > 0;
}

export function ClaimActions({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation('claims');
  const navigation = useNavigation<RootNavigation>();
  const { runAction } = useRuntime();
  const { formatMoney } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'payment' | 'passShare' | null>(
    null,
  );
  const passShare = useTask(() => runAction(passShareToPatient, claim.id));
  const patientDueCents = getPayableCents(claim, 'patient');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {claim.status === 'draft' && (
        <Button
          label={t('detail.review')}
          onPress={() =>
            navigation.navigate(
              'BillReview',
              { invoiceId: claim.id },
              { pop: true },
            )
          }
        />
      )}
      {canCorrectClaim(claim) && <CorrectionButton invoice={claim} />}
      {canPassShareToPatient(claim) && (
        <Button
          label={t('passShare.label')}
          variant="secondary"
          onPress={() => setOpenSheet('passShare')}
        />
      )}
      {patientDueCents > 0 && (
        <Button
          label={t('payments.record')}
          variant={isAwaitingNurse(claim) ? 'secondary' : 'primary'}
          onPress={() => setOpenSheet('payment')}
        />
      )}
      {openSheet === 'payment' && (
        <DirectPaymentSheet
          invoiceId={claim.id}
          payer="patient"
          dueCents={patientDueCents}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'passShare' && (
        <ConfirmSheet
          title={t('passShare.title')}
          message={t('passShare.message', {
            amount: formatMoney(claim.complementaryShareCents),
          })}
          confirmLabel={t('passShare.confirm')}
          onConfirm={passShare.run}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
