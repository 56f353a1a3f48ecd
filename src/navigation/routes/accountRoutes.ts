import { AccountDeletionScreen } from '../../screens/account/AccountDeletionScreen';
import { PasswordChangeScreen } from '../../screens/account/PasswordChangeScreen';
import { ProfileScreen } from '../../screens/account/ProfileScreen';
import { SecurityScreen } from '../../screens/account/SecurityScreen';
import type { ScreenMap } from '../types';

export type AccountRoutes = {
  Profile: undefined;
  Security: undefined;
  PasswordChange: undefined;
  AccountDeletion: undefined;
};

export const accountScreens: ScreenMap<AccountRoutes> = {
  Profile: ProfileScreen,
  Security: SecurityScreen,
  PasswordChange: PasswordChangeScreen,
  AccountDeletion: AccountDeletionScreen,
};
