// Installs crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { Platform } from 'react-native';

import type { Services } from '..';
import { createBillingService } from '../billing';
import type { BuildSettings } from '../configuration';
import { AndroidPdfView } from './AndroidPdfView';
import { deviceService } from './device';
import { documentPickerService } from './documentPicker';
import { fileService } from './files';
import { hapticsService } from './haptics';
import { IosPdfView } from './IosPdfView';
import { keychainService } from './keychain';
import { locationService } from './location';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMapView } from './NativeMapView';
import { createNetworkService } from './network';
import { photoService } from './photos';
import { createPushService } from './push';
import { shareService } from './share';
import { createStorageService } from './storage';

export function createNativeServices({ serverUrl, usesGoogleMaps }: BuildSettings): Services {
  const mapProvider = usesGoogleMaps ? 'google' : undefined;
  return {
    configuration: { serverUrl: serverUrl.replace(/\/$/, '') },
    device: deviceService,
    documentPicker: documentPickerService,
    files: fileService,
    haptics: hapticsService,
    keychain: keychainService,
    location: locationService,
    network: createNetworkService(),
    photos: photoService,
    push: createPushService(),
    share: shareService,
    storage: createStorageService(),
    createBilling: createBillingService,
    DatePicker: NativeDatePicker,
    MapView: (props) => <NativeMapView {...props} provider={mapProvider} />,
    PdfView: Platform.OS === 'android' ? AndroidPdfView : IosPdfView,
  };
}
