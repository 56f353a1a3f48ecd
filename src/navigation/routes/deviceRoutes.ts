import { CardReaderScreen } from '../../screens/setup/CardReaderScreen';
import { SetupScreen } from '../../screens/setup/SetupScreen';
import { SetupServicesScreen } from '../../screens/setup/SetupServicesScreen';
import type { ScreenMap } from '../types';

export type DeviceRoutes = {
  Setup: undefined;
  SetupServices: undefined;
  CardReader: undefined;
};

export const deviceScreens: ScreenMap<DeviceRoutes> = {
  Setup: SetupScreen,
  SetupServices: SetupServicesScreen,
  CardReader: CardReaderScreen,
};
