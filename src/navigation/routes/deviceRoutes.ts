import type { ScreenMap } from '../types';

export type DeviceRoutes = {
  Setup: undefined;
  CardReader: undefined;
};

export const deviceScreens: Partial<ScreenMap<DeviceRoutes>> = {};
