import type { ComponentType } from 'react';

import type { ApiClient } from '../api/client';
import type { BillingService } from './billing';
import type { Configuration } from './configuration';
import type { DatePickerProps } from './datePicker';
import type { DeviceService } from './device';
import type { DocumentPickerService } from './documentPicker';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { KeychainService } from './keychain';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { NetworkService } from './network';
import type { PdfViewProps } from './pdfView';
import type { PhotoService } from './photos';
import type { PushService } from './push';
import type { ShareService } from './share';
import type { StorageService } from './storage';

/** Everything that touches the device. An entry point builds it and passes it to `App`. */
export interface Services {
  configuration: Configuration;
  device: DeviceService;
  documentPicker: DocumentPickerService;
  files: FileService;
  haptics: HapticsService;
  keychain: KeychainService;
  location: LocationService;
  network: NetworkService;
  photos: PhotoService;
  push: PushService;
  share: ShareService;
  storage: StorageService;
  /** Billing talks to the server, so it is built with the signed-in user's client. */
  createBilling(api: ApiClient): BillingService;
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
  PdfView: ComponentType<PdfViewProps>;
}
