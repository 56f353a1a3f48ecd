import type { ScreenMap } from '../types';

export type AuthRoutes = {
  Welcome: undefined;
};

export const authScreens: Partial<ScreenMap<AuthRoutes>> = {};
