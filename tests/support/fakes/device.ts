import type { DeviceService } from '../../../src/services/device';

export class FakeDeviceService implements DeviceService {
  languages = ['en'];

  getLanguages = () => this.languages;
  getDeviceName = () => 'Test phone';
  getAppVersion = () => '1.0.0';
  openSettings = jest.fn(async () => {});
}
