import { BillReviewScreen } from '../../screens/billing/BillReviewScreen';
import { TariffScreen } from '../../screens/billing/TariffScreen';
import type { ScreenMap } from '../types';

export type BillingRoutes = {
  BillReview: { invoiceId: string };
  Tariff: undefined;
};

export const billingScreens: ScreenMap<BillingRoutes> = {
  BillReview: BillReviewScreen,
  Tariff: TariffScreen,
};
