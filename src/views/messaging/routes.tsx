import type { RouteDefinitions } from '../navigation/types';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { ConversationDetailsScreen } from './ConversationDetailsScreen';
import {
  CompanyConversationScreen,
  ConversationScreen,
  DirectConversationScreen,
  SiteConversationScreen,
} from './ConversationScreens';
import { NewMessageScreen } from './NewMessageScreen';
import { ReportMessageScreen } from './ReportMessageScreen';

export type MessagingParams = {
  Conversation: { conversationId: string };
  SiteConversation: { siteId: string };
  DirectConversation: { userId: string };
  CompanyConversation: { companyId: string };
  ConversationDetails: { conversationId: string };
  NewMessage: undefined;
  ReportMessage: { messageId: string; senderName: string };
  BlockedUsers: undefined;
};

export const messagingRoutes: RouteDefinitions<MessagingParams> = {
  Conversation: {
    component: ConversationScreen,
    titleKey: 'messaging.list.title',
    path: 'conversations/:conversationId',
  },
  SiteConversation: { component: SiteConversationScreen, titleKey: 'messaging.list.title' },
  DirectConversation: { component: DirectConversationScreen, titleKey: 'messaging.list.title' },
  CompanyConversation: { component: CompanyConversationScreen, titleKey: 'messaging.list.title' },
  ConversationDetails: {
    component: ConversationDetailsScreen,
    titleKey: 'messaging.details.title',
  },
  NewMessage: { component: NewMessageScreen, titleKey: 'messaging.list.newMessage' },
  ReportMessage: { component: ReportMessageScreen, titleKey: 'messaging.report.title' },
  BlockedUsers: { component: BlockedUsersScreen, titleKey: 'messaging.block.listTitle' },
};
