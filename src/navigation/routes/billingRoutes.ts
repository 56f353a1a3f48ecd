import type { ScreenMap } from '../types';

export type BillingRoutes = {
  BillReview: { invoiceId: string };
  Tariff: undefined;
};

export const billingScreens: Partial<ScreenMap<BillingRoutes>> = {};
