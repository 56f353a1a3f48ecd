import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { InvoiceStatus } from '../../api/schema';
import { ClaimSearchResults } from '../../components/claims/ClaimSearchResults';
import { CLAIM_TABS, ClaimsHeader } from '../../components/claims/ClaimsHeader';
import { ClaimStatusList } from '../../components/claims/ClaimStatusList';
import { DraftActions } from '../../components/claims/DraftActions';
import { Screen } from '../../components/Screen';
import { getClaimTotals } from '../../database/repositories/invoiceCounts';
import type { ClaimTotal } from '../../database/repositories/invoiceCounts';
import { useQuery } from '../../hooks/useQuery';
import type { ClaimTabRoutes } from '../../navigation/types';

const Tabs = createBottomTabNavigator<ClaimTabRoutes>();

interface ClaimTabProps {
  status: InvoiceStatus;
  total: ClaimTotal | undefined;
  searchText: string;
}

function ClaimTab({
  status,
  total,
  searchText,
}: ClaimTabProps): ReactElement | null {
  // A hidden tab stays mounted, and would run its query after every write.
  const isSelected = useNavigationState(
    state => state.routes[state.index]?.name === (status as string),
  );
  if (!isSelected) {
    return null;
  }
  const isSearching = searchText.trim() !== '';
  const showsDrafts =
    status === 'draft' && !isSearching && Boolean(total?.invoiceCount);
  return (
    <Screen
      header={null}
      isScrollable={false}
      footer={showsDrafts && <DraftActions />}
    >
      {isSearching ? (
        <ClaimSearchResults searchText={searchText} />
      ) : (
        <ClaimStatusList status={status} total={total} />
      )}
    </Screen>
  );
}

export function ClaimsScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const totals = useQuery(getClaimTotals).data;

  function renderHeader({
    state,
    navigation,
  }: BottomTabBarProps): ReactElement {
    return (
      <ClaimsHeader
        totals={totals}
        status={CLAIM_TABS[state.index] ?? 'draft'}
        onStatusChange={status => navigation.navigate(status)}
        searchText={searchText}
        onSearchTextChange={setSearchText}
      />
    );
  }

  return (
    <Tabs.Navigator
      tabBar={renderHeader}
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      // A link to a tab, as from Today's counters, ends the search that would hide it.
      screenListeners={{ state: () => setSearchText('') }}
    >
      {CLAIM_TABS.map(status => (
        <Tabs.Screen key={status} name={status}>
          {() => (
            <ClaimTab
              status={status}
              total={totals?.[status]}
              searchText={searchText}
            />
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
