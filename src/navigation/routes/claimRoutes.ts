import { ClaimDetailScreen } from '../../screens/claims/ClaimDetailScreen';
import { PaperSheetsScreen } from '../../screens/claims/PaperSheetsScreen';
import { UnmatchedPaymentsScreen } from '../../screens/claims/UnmatchedPaymentsScreen';
import { UnpaidScreen } from '../../screens/claims/UnpaidScreen';
import type { ScreenMap } from '../types';

export type ClaimRoutes = {
  ClaimDetail: { invoiceId: string };
  Unpaid: undefined;
  UnmatchedPayments: undefined;
  PaperSheets: undefined;
};

export const claimScreens: ScreenMap<ClaimRoutes> = {
  ClaimDetail: ClaimDetailScreen,
  Unpaid: UnpaidScreen,
  UnmatchedPayments: UnmatchedPaymentsScreen,
  PaperSheets: PaperSheetsScreen,
};
