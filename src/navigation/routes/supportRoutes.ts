import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { ScreenMap } from '../types';

export type SupportRoutes = {
  Discover: undefined;
  ContentViewer: { contentId: string };
  Support: undefined;
  Settings: undefined;
};

export const supportScreens: Partial<ScreenMap<SupportRoutes>> = {
  Settings: SettingsScreen,
};
