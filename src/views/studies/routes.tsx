import type { StudyTarget } from '../../utils/studies/types';
import type { RouteDefinitions } from '../navigation/types';
import { StudyEditorScreen } from './editor/StudyEditorScreen';
import { NewStudyScreen } from './NewStudyScreen';
import { StudyDetailScreen } from './StudyDetailScreen';

export type StudiesParams = {
  NewStudy: { siteId: string };
  StudyEditor: StudyTarget;
  StudyDetail: { studyId: string };
};

export const studiesRoutes: RouteDefinitions<StudiesParams> = {
  NewStudy: { component: NewStudyScreen, titleKey: 'studies.new.title' },
  StudyEditor: { component: StudyEditorScreen, titleKey: 'studies.new.title' },
  StudyDetail: {
    component: StudyDetailScreen,
    titleKey: 'studies.detail.title',
    path: 'studies/:studyId',
  },
};
