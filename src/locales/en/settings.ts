export const settings = {
  notifications: 'Notification channels',
  blockedUsers: 'Blocked people',
  profile: {
    title: 'Profile',
    nameHint:
      'Finished inspections and published reports keep the name that they were signed with.',
  },
  email: {
    title: 'Change e-mail address',
    new: 'New e-mail address',
    hint: 'We send it a code. Your current address works until you enter that code.',
    codeSent: 'A code was sent to {{email}}. It is valid for 30 minutes.',
    changed: 'E-mail address changed',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    new: 'New password',
    otherDevices: 'Your other devices will be signed out.',
    changed: 'Password changed',
  },
  recovery: {
    title: 'Forgotten password',
    explanation:
      'Enter the e-mail address of your account. We send it a code with which you choose a new password.',
    sendCode: 'Send the code',
    hasCode: 'I already have a code',
    codeSent: 'If {{email}} has an account, a code was sent to it. It is valid for 30 minutes.',
    code: 'Code',
    resend: 'Send a new code',
    resent: 'A new code was requested',
    submit: 'Save and sign in',
  },
  export: {
    title: 'Export my data',
    description: 'A copy of your personal data',
    preparing: 'Preparing the file…',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'This phone will stop showing your alerts and messages.',
    unsentWork_one:
      '{{count, number}} item has not been sent yet. It stays on this phone, and nobody else gets it until you sign in here again.',
    unsentWork_other:
      '{{count, number}} items have not been sent yet. They stay on this phone, and nobody else gets them until you sign in here again.',
    confirmAnyway: 'Sign out anyway',
  },
  deletion: {
    title: 'Delete account',
    erases:
      'Your account {{email}} closes at once. Within 30 days we erase your profile, plan, messages and alerts, and each of your sites that no company manages, with its history.',
    keeps:
      'A company keeps the sites that it manages. Inspections and studies that you did on other people’s sites stay, under your name. Recipients keep published reports.',
    submit: 'Delete my account',
    lastAdminTitle: 'You are the only admin of {{company}}',
    lastAdmin:
      'Hand the role over to a colleague, or delete the company. Then you can delete your account.',
    onlyMember: 'Delete the company first. Then you can delete your account.',
    chooseAdmin: 'Choose a colleague',
  },
  about: {
    title: 'About Fulmara',
    version: 'Version',
    safety: 'Fulmara helps to maintain installations. It is not a personal safety warning service.',
    credits: 'Data and credits',
    sourceNote:
      'Fulmara filters and summarizes this data. Each site names the weather sources that cover it.',
    uses: {
      places: 'Place names',
      forecasts: 'Weather forecasts',
      lightning: 'Lightning data',
      typeface: 'Typeface',
      icons: 'Icons',
    },
  },
} as const;
