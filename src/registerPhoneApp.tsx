import 'react-native-get-random-values';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { App } from '../App';
import appConfig from '../app.json';
import { deleteTemporaryFiles } from './services/phone/files';
import { registerNotificationHandlers } from './services/phone/notificationPresses';
import { phoneViews } from './services/phone/views/phoneViews';
import type { Services } from './services/Services';

/** The initial properties that MainActivity and AppDelegate pass to the root component. */
interface LaunchProps {
  /** The build setting CHEVET_SERVER_URL. A release does not build unless it is an https URL. */
  serverUrl: string;
}

/** Makes the app, running on the services that createServices returns, the phone's root component. */
export function registerPhoneApp(
  createServices: (launchProps: LaunchProps) => Services,
): void {
  function PhoneApp(launchProps: LaunchProps): ReactElement {
    const [services] = useState(() => createServices(launchProps));
    return (
      <App
        services={services}
        nativeViews={phoneViews}
        initialMetrics={initialWindowMetrics}
      />
    );
  }

  AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
  registerNotificationHandlers();
  deleteTemporaryFiles();
}
