import type { RouteDefinitions } from '../navigation/types';

export type StudiesParams = {
  NewStudy: { siteId: string };
  StudyDetail: { studyId: string };
};

export const studiesRoutes: Partial<RouteDefinitions<StudiesParams>> = {};
