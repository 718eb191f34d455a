import type { RouteDefinitions } from '../navigation/types';

export type MessagingParams = {
  Conversation: { conversationId: string };
  SiteConversation: { siteId: string };
  DirectConversation: { userId: string };
  Directory: { siteId?: string } | undefined;
  ListingEditor: undefined;
  BlockedUsers: undefined;
};

export const messagingRoutes: Partial<RouteDefinitions<MessagingParams>> = {};
