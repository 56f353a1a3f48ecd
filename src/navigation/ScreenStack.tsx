import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useLockedBackAction } from '../components/account/AppLockGate';
import { useBackButton } from '../hooks/useBackButton';
import { useColors } from '../theme/useColors';
import type { RootRoutes, ScreenMap } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();

interface ScreenStackProps {
  screens: Partial<ScreenMap<RootRoutes>>;
  /** Changing it discards the navigation history. */
  initialRouteName: keyof RootRoutes;
}

export function ScreenStack({
  screens,
  initialRouteName,
}: ScreenStackProps): ReactElement {
  const colors = useColors();
  // Subscribes after NavigationContainer, also when the app starts locked.
  useBackButton(useLockedBackAction());
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.screen },
  };
  const entries = Object.entries(screens) as [
    keyof RootRoutes,
    ComponentType,
  ][];
  return (
    <NavigationContainer key={initialRouteName} theme={theme}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false }}
      >
        {entries.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
