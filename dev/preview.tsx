// Entry point of the browser preview.
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import type { Services } from '../src/services';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { BrowserPdfView } from './browser/BrowserPdfView';
import { deviceService, hapticsService, locationService, networkService } from './browser/device';
import { fileService, loadStoredFiles } from './browser/files';
import { BrowserMapView } from './browser/map/BrowserMapView';
import { documentPickerService, photoService } from './browser/pickers';
import { createPushService } from './browser/push';
import { shareService } from './browser/share';
import { keychainService, storageService } from './browser/storage';
import { createFakes } from './fakes';

const rootElement = document.getElementById('root')!;
const fakes = createFakes(createPushService());
const services: Services = {
  ...fakes.services,
  configuration: { serverUrl: rootElement.dataset.serverUrl! },
  device: deviceService,
  documentPicker: documentPickerService,
  files: fileService,
  haptics: hapticsService,
  keychain: keychainService,
  location: locationService,
  network: networkService,
  photos: photoService,
  share: shareService,
  storage: storageService,
  DatePicker: BrowserDatePicker,
  MapView: BrowserMapView,
  PdfView: BrowserPdfView,
};

const buttons = Object.entries(fakes.actionsByLabel).map(([textContent, onclick]) =>
  Object.assign(document.createElement('button'), { textContent, onclick }),
);
// The toolbar is in frame.html. The screenshot runner loads the app without that frame.
parent.document.getElementById('toolbar')?.replaceChildren(...buttons);

loadStoredFiles().then(() => createRoot(rootElement).render(<App services={services} />));
