import type { RouteDefinitions } from '../navigation/types';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export type AuthParams = {
  SignIn: undefined;
  SignUp: undefined;
};

export const authRoutes: RouteDefinitions<AuthParams> = {
  SignIn: {
    component: SignInScreen,
    titleKey: 'auth.signIn.title',
    path: 'sign-in',
    options: { headerShown: false },
  },
  SignUp: { component: SignUpScreen, titleKey: 'auth.signUp.title', path: 'sign-up' },
};
