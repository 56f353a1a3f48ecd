import { ResetRequestScreen } from '../../screens/auth/ResetRequestScreen';
import { NewPasswordScreen } from '../../screens/auth/NewPasswordScreen';
import { PracticeProfileScreen } from '../../screens/auth/PracticeProfileScreen';
import { ResetCodeScreen } from '../../screens/auth/ResetCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { SignUpScreen } from '../../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import type { ScreenMap } from '../types';

type SignedOutRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetRequest: { email: string };
  ResetCode: { email: string };
  NewPassword: { email: string; code: string };
};

type ProfileSetupRoutes = {
  PracticeProfile: undefined;
};

export type AuthRoutes = SignedOutRoutes & ProfileSetupRoutes;

export const signedOutScreens: ScreenMap<SignedOutRoutes> = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ResetRequest: ResetRequestScreen,
  ResetCode: ResetCodeScreen,
  NewPassword: NewPasswordScreen,
};

export const profileSetupScreens: ScreenMap<ProfileSetupRoutes> = {
  PracticeProfile: PracticeProfileScreen,
};
