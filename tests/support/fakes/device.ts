import type { DeviceService } from '../../../src/services/device';

export class FakeDeviceService implements DeviceService {
  languages = ['en'];
  country = 'FR';
  timeZone = 'Europe/Paris';

  getLanguages = () => this.languages;
  getCountry = () => this.country;
  getTimeZone = () => this.timeZone;
  getDeviceName = () => 'Test phone';
  getAppVersion = () => '1.0.0';
  openSettings = jest.fn(async () => {});
}
