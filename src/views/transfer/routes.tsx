import type { RouteDefinitions } from '../navigation/types';
import { DataExportScreen } from './DataExportScreen';
import { SiteImportScreen } from './import/SiteImportScreen';

export type TransferParams = {
  SiteImport: undefined;
  DataExport: undefined;
};

export const transferRoutes: RouteDefinitions<TransferParams> = {
  SiteImport: { component: SiteImportScreen, titleKey: 'navigation.menu.SiteImport' },
  DataExport: { component: DataExportScreen, titleKey: 'navigation.menu.DataExport' },
};
