import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { searchClaims } from '../../database/repositories/claimLists';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { EmptyState } from '../EmptyState';
import { ClaimList } from './ClaimList';

export function ClaimSearchResults({
  searchText,
}: {
  searchText: string;
}): ReactElement {
  const { t } = useTranslation('claims');
  return (
    <ClaimList
      query={usePagedQuery(searchClaims, searchText)}
      emptyState={
        <EmptyState
          glyph={SearchX}
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      }
    />
  );
}
