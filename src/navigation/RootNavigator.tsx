import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useColors } from '../theme/useColors';
import { signedInScreens } from './routes';
import { TabNavigator } from './TabNavigator';
import type { RootRoutes, ScreenMap } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();

function renderScreens(
  screens: Partial<ScreenMap<RootRoutes>>,
): ReactElement[] {
  const entries = Object.entries(screens) as [
    keyof RootRoutes,
    ComponentType,
  ][];
  return entries.map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.screen },
  };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {renderScreens(signedInScreens)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
