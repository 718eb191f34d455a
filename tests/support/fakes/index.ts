import type { Services } from '../../../src/services';
import { createBillingService } from '../../../src/services/billing';
import { FakeDeviceService } from './device';
import { FakeDocumentPickerService } from './documentPicker';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeMapView } from './FakeMapView';
import { FakePdfView } from './FakePdfView';
import { FakeFileService } from './files';
import { FakeHapticsService } from './haptics';
import { FakeKeychainService } from './keychain';
import { FakeLocationService } from './location';
import { FakeNetworkService } from './network';
import { FakePhotoService } from './photos';
import { FakePushService } from './push';
import { FakeShareService } from './share';
import { FakeStorageService } from './storage';

/** Builds one simulated phone. Pass the same object to a second `App` to simulate a restart. */
export function createTestServices({ serverUrl = 'http://127.0.0.1:0' } = {}) {
  const network = new FakeNetworkService();
  const files = new FakeFileService(network);
  return {
    configuration: { serverUrl },
    device: new FakeDeviceService(),
    documentPicker: new FakeDocumentPickerService(files),
    files,
    haptics: new FakeHapticsService(),
    keychain: new FakeKeychainService(),
    location: new FakeLocationService(),
    network,
    photos: new FakePhotoService(files),
    push: new FakePushService(),
    share: new FakeShareService(),
    storage: new FakeStorageService(),
    createBilling: createBillingService,
    DatePicker: FakeDatePicker,
    MapView: FakeMapView,
    PdfView: FakePdfView,
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
