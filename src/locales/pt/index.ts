import { accounts } from './accounts';
import { alerts } from './alerts';
import { auth } from './auth';
import { common } from './common';
import { directory } from './directory';
import { inspections } from './inspections';
import { installations } from './installations';
import { map } from './map';
import { messaging } from './messaging';
import { monitoring } from './monitoring';
import { navigation } from './navigation';
import { photos } from './photos';
import { reports } from './reports';
import { risk } from './risk';
import { settings } from './settings';
import { sites } from './sites';
import { studies } from './studies';
import { subscription } from './subscription';
import { sync } from './sync';
import { tasks } from './tasks';
import { transfer } from './transfer';

export const pt = {
  accounts,
  alerts,
  auth,
  common,
  directory,
  inspections,
  installations,
  map,
  messaging,
  monitoring,
  navigation,
  photos,
  reports,
  risk,
  settings,
  sites,
  studies,
  subscription,
  sync,
  tasks,
  transfer,
};
