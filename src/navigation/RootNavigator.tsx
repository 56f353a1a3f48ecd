import { useState } from 'react';
import type { ReactElement } from 'react';
import { AppLockProvider } from '../components/account/AppLockProvider';
import { LogoCover } from '../components/account/LogoCover';
import { QueryFallback } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { findProfile } from '../database/repositories/profiles';
import { useAuthState } from '../hooks/useAuthState';
import { useQuery } from '../hooks/useQuery';
import { signedInScreens } from './routes';
import { profileSetupScreens, signedOutScreens } from './routes/authRoutes';
import { ScreenStack } from './ScreenStack';
import { TabNavigator } from './TabNavigator';

const mainScreens = { Tabs: TabNavigator, ...signedInScreens };

function ProfileGate({ hasProfile }: { hasProfile: boolean }): ReactElement {
  const [isNewAccount] = useState(!hasProfile);
  if (!hasProfile) {
    return (
      <ScreenStack
        screens={profileSetupScreens}
        initialRouteName="PracticeProfile"
      />
    );
  }
  return (
    <ScreenStack
      screens={mainScreens}
      initialRouteName={isNewAccount ? 'Setup' : 'Tabs'}
    />
  );
}

function SignedInNavigator(): ReactElement {
  const profileQuery = useQuery(findProfile);
  if (profileQuery.data !== undefined) {
    return <ProfileGate hasProfile={profileQuery.data !== null} />;
  }
  if (profileQuery.error === null) {
    return <LogoCover />;
  }
  return (
    <Screen header={null}>
      <QueryFallback query={profileQuery} />
    </Screen>
  );
}

export function RootNavigator(): ReactElement {
  const isSignedIn = useAuthState(state => state.session !== null);
  const hasLocalData = useAuthState(state => state.ownerEmail !== null);
  if (!isSignedIn) {
    return (
      <ScreenStack
        screens={signedOutScreens}
        initialRouteName={hasLocalData ? 'SignIn' : 'Welcome'}
      />
    );
  }
  return (
    <AppLockProvider>
      <SignedInNavigator />
    </AppLockProvider>
  );
}
