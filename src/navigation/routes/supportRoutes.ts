import { ContentViewerScreen } from '../../screens/discover/ContentViewerScreen';
import { DiscoverScreen } from '../../screens/discover/DiscoverScreen';
import { DiscussionScreen } from '../../screens/discover/DiscussionScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { NewConversationScreen } from '../../screens/support/NewConversationScreen';
import { SupportChatScreen } from '../../screens/support/SupportChatScreen';
import { SupportScreen } from '../../screens/support/SupportScreen';
import type { ScreenMap } from '../types';

export type SupportRoutes = {
  Discover: undefined;
  ContentViewer: { contentId: string };
  Discussion: { contentId: string };
  Support: undefined;
  NewConversation: undefined;
  SupportChat: { ticketId: string };
  Settings: undefined;
};

export const supportScreens: ScreenMap<SupportRoutes> = {
  Discover: DiscoverScreen,
  ContentViewer: ContentViewerScreen,
  Discussion: DiscussionScreen,
  Support: SupportScreen,
  NewConversation: NewConversationScreen,
  SupportChat: SupportChatScreen,
  Settings: SettingsScreen,
};
