import type { RouteDefinitions } from '../navigation/types';
import { ListingQueueScreen } from './ListingQueueScreen';
import { ListingReviewScreen } from './ListingReviewScreen';
import { MessageReportQueueScreen } from './MessageReportQueueScreen';
import { MessageReportReviewScreen } from './MessageReportReviewScreen';
import { ModerationLogScreen } from './ModerationLogScreen';
import { SuspensionsScreen } from './SuspensionsScreen';

export type ModerationParams = {
  ListingQueue: undefined;
  ListingReview: { listingId: string };
  MessageReportQueue: undefined;
  MessageReportReview: { reportId: string };
  ModerationLog: undefined;
  Suspensions: undefined;
};

export const moderationRoutes: RouteDefinitions<ModerationParams> = {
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
  ModerationLog: { component: ModerationLogScreen, titleKey: 'messaging.moderation.log' },
  Suspensions: { component: SuspensionsScreen, titleKey: 'messaging.moderation.suspensions' },
};
