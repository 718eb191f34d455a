import type { RouteDefinitions } from '../navigation/types';

export type FieldworkParams = {
  InstallationEditor: { siteId: string; installationId?: string };
  InstallationDetail: { installationId: string };
  InspectionEditor: { installationId: string; inspectionId?: string };
  InspectionDetail: { inspectionId: string };
  Tasks: undefined;
};

export const fieldworkRoutes: Partial<RouteDefinitions<FieldworkParams>> = {};
