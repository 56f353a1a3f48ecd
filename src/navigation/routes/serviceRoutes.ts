import type { ScreenMap } from '../types';

export type ServiceRoutes = {
  Accounting: undefined;
  TourOptimizer: { date: string };
  Teleconsultations: undefined;
};

export const serviceScreens: Partial<ScreenMap<ServiceRoutes>> = {};
