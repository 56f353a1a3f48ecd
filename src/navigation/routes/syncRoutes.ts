import type { ScreenMap } from '../types';

export type SyncRoutes = {
  SyncStatus: undefined;
};

export const syncScreens: Partial<ScreenMap<SyncRoutes>> = {};
