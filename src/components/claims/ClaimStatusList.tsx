import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceStatus } from '../../api/schema';
import { listClaimsByStatus } from '../../database/repositories/claimLists';
import type { ClaimTotal } from '../../database/repositories/invoiceCounts';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { DetailRow } from '../DetailRow';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { ClaimList } from './ClaimList';
import { STATUS_STYLES } from './InvoiceStatusBadge';

interface ClaimStatusListProps {
  status: InvoiceStatus;
  total: ClaimTotal | undefined;
}

export function ClaimStatusList({
  status,
  total,
}: ClaimStatusListProps): ReactElement {
  const { t } = useTranslation('claims');
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const query = usePagedQuery(listClaimsByStatus, status);
  const header = total?.invoiceCount ? (
    <Column>
      {status === 'queued' && (
        <Notice
          tone="info"
          message={t(isOnline ? 'queue.online' : 'queue.offline')}
        />
      )}
      <DetailRow
        label={t(status === 'draft' ? 'draftCount' : 'claimCount', {
          count: total.invoiceCount,
        })}
        value={formatMoney(total.totalCents)}
      />
    </Column>
  ) : null;

  return (
    <ClaimList
      query={query}
      header={header}
      emptyState={
        <EmptyState
          glyph={STATUS_STYLES[status].glyph}
          title={t(`empty.${status}.title`)}
          message={t(`empty.${status}.message`)}
        />
      }
    />
  );
}
