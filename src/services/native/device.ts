import { Linking } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import { getCountry, getLocales, getTimeZone } from 'react-native-localize';

import type { DeviceService } from '../device';

export const deviceService: DeviceService = {
  getLanguages: () => getLocales().map(({ languageCode }) => languageCode),
  getCountry,
  getTimeZone,
  getDeviceName: getModel,
  getAppVersion: getVersion,
  openSettings: () => Linking.openSettings(),
};
