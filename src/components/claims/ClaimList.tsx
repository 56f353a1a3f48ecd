import type { ReactElement } from 'react';
import type { Claim } from '../../domain/claims/balances';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';
import { usePaymentCalendar } from '../../hooks/usePaymentCalendar';
import { PagedList } from '../PagedList';
import { ClaimCard } from './ClaimCard';

interface ClaimListProps {
  query: PagedQueryResult<Claim>;
  emptyState: ReactElement;
  header?: ReactElement | null;
  isUnpaidList?: boolean;
}

export function ClaimList({
  isUnpaidList,
  ...listProps
}: ClaimListProps): ReactElement {
  const calendar = usePaymentCalendar();
  return (
    <PagedList
      {...listProps}
      renderItem={claim => (
        <ClaimCard
          claim={claim}
          calendar={calendar}
          isInUnpaidList={isUnpaidList}
        />
      )}
    />
  );
}
