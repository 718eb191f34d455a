import type { Schemas } from '../../api/types';
import type { RouteDefinitions } from '../navigation/types';
import { DirectoryProfileScreen } from './DirectoryProfileScreen';
import { DirectoryScreen } from './DirectoryScreen';
import { ListingEditorScreen } from './ListingEditorScreen';
import { QuoteRequestScreen } from './QuoteRequestScreen';

/** What a search started from a site passes on to the quote request. */
interface QuoteDefaults {
  siteId?: string;
  skill?: Schemas['Skill'];
}

export type DirectoryParams = {
  DirectoryProfile: { companyId: string } & QuoteDefaults;
  Directory: QuoteDefaults | undefined;
  ListingEditor: undefined;
  QuoteRequest: { companyId: string } & QuoteDefaults;
};

export const directoryRoutes: RouteDefinitions<DirectoryParams> = {
  DirectoryProfile: { component: DirectoryProfileScreen, titleKey: 'directory.profile.title' },
  Directory: { component: DirectoryScreen, titleKey: 'directory.title' },
  ListingEditor: { component: ListingEditorScreen, titleKey: 'directory.listing.title' },
  QuoteRequest: { component: QuoteRequestScreen, titleKey: 'messaging.quote.title' },
};
