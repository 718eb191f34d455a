import type { Schemas } from '../../api/types';
import type { RouteDefinitions } from '../navigation/types';
import { SensorEditorScreen } from './SensorEditorScreen';
import { SensorPairingScreen } from './SensorPairingScreen';
import { SourceHealthScreen } from './SourceHealthScreen';
import { StormChecksScreen } from './StormChecksScreen';

export type MonitoringParams = {
  SensorPairing: { installationId: string };
  SensorEditor: { sensor: Schemas['Sensor'] };
  SourceHealth: undefined;
  StormChecks: undefined;
};

export const monitoringRoutes: RouteDefinitions<MonitoringParams> = {
  SensorPairing: { component: SensorPairingScreen, titleKey: 'monitoring.sensors.pair' },
  SensorEditor: { component: SensorEditorScreen, titleKey: 'monitoring.editor.title' },
  SourceHealth: { component: SourceHealthScreen, titleKey: 'monitoring.health.title' },
  StormChecks: { component: StormChecksScreen, titleKey: 'monitoring.checks.title' },
};
