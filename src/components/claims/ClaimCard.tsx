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
import { Badge } from '../Badge';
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
  /** Shows the claim's age instead of its status, and adds the shares that are merely on their way. */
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
  const ageDays = Math.max(0, countDaysBetween(claim.careDate, calendar.today));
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
      <Column gap="tiny">
        <Row align="flex-start">
          <Column fill>
            <Typography variant="cardTitle">
              {formatFullName(claim.patient)}
            </Typography>
          </Column>
          <Typography variant="cardTitle">
            {formatMoney(claim.totalCents)}
          </Typography>
        </Row>
        <Row wrap gap="tiny" justify="space-between">
          <Typography variant="secondary">{formatReference(claim)}</Typography>
          {isInUnpaidList ? (
            <Badge label={t('unpaid.age', { count: ageDays })} />
          ) : (
            <InvoiceStatusBadge status={claim.status} />
          )}
        </Row>
      </Column>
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
