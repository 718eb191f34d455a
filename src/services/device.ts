export interface DeviceService {
  /** ISO 639-1 codes in the user's order of preference, such as `['fr', 'en']`. */
  getLanguages(): string[];
  /** The model, such as `iPhone 15`. */
  getDeviceName(): string;
  getAppVersion(): string;
  /** Opens the app's page in the system settings, where a refused permission can be granted. */
  openSettings(): Promise<void>;
}
