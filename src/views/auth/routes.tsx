import type { RouteDefinitions } from '../navigation/types';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export type AuthParams = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string };
};

export const authRoutes: RouteDefinitions<AuthParams> = {
  SignIn: {
    component: SignInScreen,
    titleKey: 'auth.signIn.title',
    path: 'sign-in',
    options: { headerShown: false },
  },
  SignUp: { component: SignUpScreen, titleKey: 'auth.signUp.title', path: 'sign-up' },
  ForgotPassword: { component: ForgotPasswordScreen, titleKey: 'settings.recovery.title' },
  ResetPassword: { component: ResetPasswordScreen, titleKey: 'settings.password.new' },
};
