import type { ScreenMap } from '../types';

export type ClaimRoutes = {
  ClaimDetail: { invoiceId: string };
  Unpaid: undefined;
};

export const claimScreens: Partial<ScreenMap<ClaimRoutes>> = {};
