import type { ScreenMap } from '../types';

export type AccountRoutes = {
  Profile: undefined;
  Security: undefined;
};

export const accountScreens: Partial<ScreenMap<AccountRoutes>> = {};
