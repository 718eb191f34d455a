import type { RouteDefinitions } from '../navigation/types';
import { DefectDetailScreen } from './defects/DefectDetailScreen';
import { DefectFixScreen } from './defects/DefectFixScreen';
import { FixedDefectsScreen } from './defects/FixedDefectsScreen';
import { InspectionEditorScreen } from './inspections/editor/InspectionEditorScreen';
import { InspectionDetailScreen } from './inspections/InspectionDetailScreen';
import { InspectionHistoryScreen } from './inspections/InspectionHistoryScreen';
import { InstallationEditorScreen } from './installations/editor/InstallationEditorScreen';
import { InstallationDetailScreen } from './installations/InstallationDetailScreen';
import { TasksScreen } from './tasks/TasksScreen';

export type FieldworkParams = {
  InstallationEditor: { siteId: string; installationId?: string };
  InstallationDetail: { installationId: string };
  InspectionEditor: { installationId: string; inspectionId?: string };
  InspectionDetail: { inspectionId: string };
  InspectionHistory: { installationId: string };
  DefectDetail: { defectId: string };
  DefectFix: { defectId: string };
  FixedDefects: { installationId: string };
  Tasks: undefined;
};

export const fieldworkRoutes: RouteDefinitions<FieldworkParams> = {
  InstallationEditor: { component: InstallationEditorScreen, titleKey: 'installations.newTitle' },
  InstallationDetail: {
    component: InstallationDetailScreen,
    titleKey: 'installations.detailTitle',
  },
  InspectionEditor: { component: InspectionEditorScreen, titleKey: 'inspections.title' },
  InspectionDetail: { component: InspectionDetailScreen, titleKey: 'inspections.title' },
  InspectionHistory: { component: InspectionHistoryScreen, titleKey: 'inspections.historyTitle' },
  DefectDetail: { component: DefectDetailScreen, titleKey: 'tasks.defect.title' },
  DefectFix: { component: DefectFixScreen, titleKey: 'tasks.fix.title' },
  FixedDefects: { component: FixedDefectsScreen, titleKey: 'tasks.defect.fixedTitle' },
  Tasks: { component: TasksScreen, titleKey: 'tasks.title' },
};
