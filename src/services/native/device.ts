import { Linking } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

import type { DeviceService } from '../device';

export const deviceService: DeviceService = {
  getLanguages: () => getLocales().map(({ languageCode }) => languageCode),
  getDeviceName: getModel,
  getAppVersion: getVersion,
  openSettings: () => Linking.openSettings(),
};
