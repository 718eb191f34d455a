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
import { createFakePushService } from './fakes/push';

const rootElement = document.getElementById('root')!;
const push = createFakePushService(createPushService());
const services: Services = {
  configuration: { serverUrl: rootElement.dataset.serverUrl! },
  device: deviceService,
  documentPicker: documentPickerService,
  files: fileService,
  haptics: hapticsService,
  keychain: keychainService,
  location: locationService,
  network: networkService,
  photos: photoService,
  push,
  share: shareService,
  storage: storageService,
  DatePicker: BrowserDatePicker,
  MapView: BrowserMapView,
  PdfView: BrowserPdfView,
};

// The button in frame.html dispatches this event.
window.addEventListener('test-notification', push.sendTestNotification);
loadStoredFiles().then(() => createRoot(rootElement).render(<App services={services} />));
