import type { Schemas } from '../../api/types';
import { DirectoryProfileScreen } from '../directory/DirectoryProfileScreen';
import { DirectoryScreen } from '../directory/DirectoryScreen';
import { ListingEditorScreen } from '../directory/ListingEditorScreen';
import { QuoteRequestScreen } from '../directory/QuoteRequestScreen';
import { ListingQueueScreen } from '../moderation/ListingQueueScreen';
import { ListingReviewScreen } from '../moderation/ListingReviewScreen';
import { MessageReportQueueScreen } from '../moderation/MessageReportQueueScreen';
import { MessageReportReviewScreen } from '../moderation/MessageReportReviewScreen';
import { ModerationLogScreen } from '../moderation/ModerationLogScreen';
import { SuspensionsScreen } from '../moderation/SuspensionsScreen';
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

/** What a search started from a site passes on to the quote request. */
export interface QuoteDefaults {
  siteId?: string;
  skill?: Schemas['Skill'];
}

export type MessagingParams = {
  Conversation: { conversationId: string };
  SiteConversation: { siteId: string };
  DirectConversation: { userId: string };
  CompanyConversation: { companyId: string };
  ConversationDetails: { conversationId: string };
  NewMessage: undefined;
  ReportMessage: { messageId: string; senderName: string };
  BlockedUsers: undefined;
  Directory: QuoteDefaults | undefined;
  DirectoryProfile: { companyId: string } & QuoteDefaults;
  QuoteRequest: { companyId: string } & QuoteDefaults;
  ListingEditor: undefined;
  ListingQueue: undefined;
  ListingReview: { listingId: string };
  MessageReportQueue: undefined;
  MessageReportReview: { reportId: string };
  Suspensions: undefined;
  ModerationLog: undefined;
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
  Directory: { component: DirectoryScreen, titleKey: 'directory.title' },
  DirectoryProfile: { component: DirectoryProfileScreen, titleKey: 'directory.profile.title' },
  QuoteRequest: { component: QuoteRequestScreen, titleKey: 'messaging.quote.title' },
  ListingEditor: { component: ListingEditorScreen, titleKey: 'directory.listing.title' },
  ListingQueue: { component: ListingQueueScreen, titleKey: 'directory.review.listTitle' },
  ListingReview: { component: ListingReviewScreen, titleKey: 'directory.review.title' },
  MessageReportQueue: {
    component: MessageReportQueueScreen,
    titleKey: 'messaging.moderation.reports',
  },
  MessageReportReview: {
    component: MessageReportReviewScreen,
    titleKey: 'messaging.moderation.report',
  },
  Suspensions: { component: SuspensionsScreen, titleKey: 'messaging.moderation.suspensions' },
  ModerationLog: { component: ModerationLogScreen, titleKey: 'messaging.moderation.log' },
};
