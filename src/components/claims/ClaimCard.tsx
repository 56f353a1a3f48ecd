import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../domain/claims/balances';
import { listDueShares } from '../../domain/claims/dueShares';
import type { PaymentCalendar } from '../../domain/claims/dueShares';
import { countDaysBetween } from '../../domain/dates';
import { useClaimText } from '../../hooks/useClaimText';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootNavigation } from '../../navigation/types';
import { formatFullName } from '../../utils/names';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Column, Row } from '../Layout';
import { memoByValue } from '../memoByValue';
import { Typography } from '../Typography';
import { DueShareRow } from './DueShareRow';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

interface ClaimCardProps {
  claim: Claim;
  calendar: PaymentCalendar;
  /** Adds the claim's age, and the shares that are merely on their way. */
  isInUnpaidList?: boolean;
}

function ClaimCardContent({
  claim,
  calendar,
  isInUnpaidList,
}: ClaimCardProps): ReactElement {
  const { t } = useTranslation('claims');
  const navigation = useNavigation<RootNavigation>();
  const { formatMoney } = useFormatters();
  const { formatReference } = useClaimText();
  const isDraft = claim.status === 'draft';
  const dueShares = listDueShares(claim, calendar).filter(
    share =>
      isInUnpaidList || claim.status === 'paid' || share.reason !== 'awaited',
  );

  return (
    <Card
      onPress={() =>
        navigation.navigate(isDraft ? 'BillReview' : 'ClaimDetail', {
          invoiceId: claim.id,
        })
      }
    >
      <Row align="flex-start">
        <Column gap="tiny" fill>
          <Typography variant="cardTitle">
            {formatFullName(claim.patient)}
          </Typography>
          <Typography variant="secondary">{formatReference(claim)}</Typography>
          {isInUnpaidList && (
            <Typography variant="secondary">
              {t('unpaid.age', {
                count: Math.max(
                  0,
                  countDaysBetween(claim.careDate, calendar.today),
                ),
              })}
            </Typography>
          )}
        </Column>
        <Column gap="tiny" align="flex-end">
          <Typography variant="cardTitle">
            {formatMoney(claim.totalCents)}
          </Typography>
          <InvoiceStatusBadge status={claim.status} />
        </Column>
      </Row>
      {dueShares.length > 0 && <Divider />}
      {dueShares.map(share => (
        <DueShareRow
          key={share.payer}
          share={share}
          rejection={claim.rejections.find(
            ({ payer }) => payer === share.payer,
          )}
        />
      ))}
    </Card>
  );
}

export const ClaimCard = memoByValue(ClaimCardContent);
