export const auth = {
  tagline: 'Design, monitor and maintain lightning protection.',
  email: 'E-mail',
  password: 'Password',
  language: 'Language',
  signIn: {
    title: 'Sign in',
    forgotPassword: 'Forgot your password?',
    sessionEnded:
      'Your session has ended. Sign in again, and any work saved on this phone will be sent.',
  },
  signUp: {
    title: 'Sign up',
    submit: 'Create account',
    accountType: 'Account type',
    customer: 'Customer',
    customerDescription: 'I own or manage buildings.',
    professional: 'Professional',
    professionalDescription: 'I design, install or inspect lightning protection.',
    name: 'Full name',
    passwordHint: 'At least {{limit, number}} characters.',
    companyName: 'Company name',
    companyNameHint:
      'You will be its admin. To join an existing company, enter its invitation code instead.',
    invitationCode: 'Invitation code',
    invitationCodeHint: 'From the e-mail that invited you to a company or a site.',
  },
} as const;
