import type { RouteDefinitions } from '../navigation/types';
import { AboutScreen } from './AboutScreen';
import { ChangeEmailScreen } from './ChangeEmailScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ConfirmEmailScreen } from './ConfirmEmailScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  About: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  ConfirmEmail: { email: string };
  DeleteAccount: undefined;
  Profile: undefined;
  Settings: undefined;
};

export const settingsRoutes: RouteDefinitions<SettingsParams> = {
  About: { component: AboutScreen, titleKey: 'settings.about.title' },
  ChangeEmail: { component: ChangeEmailScreen, titleKey: 'settings.email.title' },
  ChangePassword: { component: ChangePasswordScreen, titleKey: 'settings.password.title' },
  ConfirmEmail: { component: ConfirmEmailScreen, titleKey: 'settings.email.title' },
  DeleteAccount: { component: DeleteAccountScreen, titleKey: 'settings.deletion.title' },
  Profile: { component: ProfileScreen, titleKey: 'settings.profile.title' },
  Settings: { component: SettingsScreen, titleKey: 'navigation.menu.Settings' },
};
