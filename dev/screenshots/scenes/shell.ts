import { demoEmails } from '../../demo/logins';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'sign-in' },
  {
    name: 'sign-up',
    async prepare({ t, pressControl }) {
      await pressControl(t('auth.signUp.title'));
      await pressControl(t('auth.signUp.professional'));
    },
  },
  {
    name: 'more',
    account: demoEmails.admin,
    prepare: ({ t, pressControl }) => pressControl(t('navigation.tabs.More')),
  },
];
