import type { ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Metrics } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/ToastHost';
import { NativeViewsContext } from './src/hooks/useNativeViews';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RuntimeProvider } from './src/navigation/RuntimeProvider';
import type { NativeViews, Services } from './src/services/Services';

interface AppProps {
  services: Services;
  nativeViews: NativeViews;
  /** The safe area for the first frame. */
  initialMetrics: Metrics | null;
}

export function App({
  services,
  nativeViews,
  initialMetrics,
}: AppProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <NativeViewsContext value={nativeViews}>
        <RuntimeProvider services={services}>
          <RootNavigator />
        </RuntimeProvider>
      </NativeViewsContext>
      <ToastHost />
    </SafeAreaProvider>
  );
}
