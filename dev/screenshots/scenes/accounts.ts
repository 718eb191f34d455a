import { VIEWER_EMAIL } from '../../demo/accounts';
import { demoEmails } from '../../demo/logins';
import { createMenuScene, createScene, pressControls } from '../createScene';
import type { Scene } from '../scene';

const { admin, customer, newCustomer, platformAdmin, technician } = demoEmails;

export const scenes: Scene[] = [
  createMenuScene('company', admin, ({ t }) => [t('navigation.menu.Company')]),
  createMenuScene('editor', admin, ({ t }) => [
    t('navigation.menu.Company'),
    t('accounts.company.edit'),
  ]),
  createMenuScene('member', admin, ({ t }) => [t('navigation.menu.Company'), 'Karim']),
  createMenuScene('assignments', admin, ({ t }) => [
    t('navigation.menu.Company'),
    'Karim',
    t('accounts.assignments.title'),
  ]),
  createMenuScene('removal', admin, ({ t }) => [
    t('navigation.menu.Company'),
    'Karim',
    t('accounts.removal.action'),
  ]),
  createMenuScene('invite', admin, ({ t }) => [
    t('navigation.menu.Company'),
    t('accounts.company.invite'),
  ]),
  createScene('team', admin, ({ t, demo }) => [demo.sites.warehouse.name, t('sites.detail.team')]),
  createScene('viewer', VIEWER_EMAIL, ({ t, demo }) => [
    demo.sites.warehouse.name,
    t('sites.detail.team'),
  ]),
  createScene('appoint', customer, ({ t, demo }) => [demo.sites.farm.name, t('sites.detail.team')]),
  createScene('technicians', admin, ({ t, demo }) => [
    demo.sites.warehouse.name,
    t('sites.detail.team'),
    t('accounts.assignments.assignTechnicians'),
  ]),
  createScene('share', admin, ({ t, demo }) => [
    demo.sites.waterTower.name,
    t('sites.detail.share'),
  ]),
  createMenuScene('subscription', admin, ({ t }) => [t('navigation.menu.Subscription')]),
  createMenuScene('free', newCustomer, ({ t }) => [
    t('navigation.menu.Subscription'),
    t('subscription.plans.customer'),
  ]),
  createMenuScene('downgrade', admin, ({ t }) => [
    t('navigation.menu.Subscription'),
    t('subscription.plans.free'),
    t('subscription.purchase.switch', { plan: t('subscription.plans.free') }),
  ]),
  createMenuScene('settings', customer, ({ t }) => [t('navigation.menu.Settings')]),
  createMenuScene('profile', admin, ({ t, demo }) => [
    t('navigation.menu.Settings'),
    demo.admin.user.displayName,
  ]),
  createMenuScene('password', customer, ({ t }) => [
    t('navigation.menu.Settings'),
    t('settings.password.title'),
  ]),
  createMenuScene('email', customer, ({ t }) => [
    t('navigation.menu.Settings'),
    t('settings.email.title'),
  ]),
  createMenuScene('accept', customer, ({ t }) => [t('navigation.menu.AcceptInvitation')]),
  createMenuScene('about', customer, ({ t }) => [
    t('navigation.menu.Settings'),
    t('settings.about.title'),
  ]),
  createMenuScene('deletion', technician, ({ t }) => [
    t('navigation.menu.Settings'),
    t('settings.deletion.title'),
  ]),
  createMenuScene('dissolution', admin, ({ t }) => [
    t('navigation.menu.Company'),
    t('accounts.company.delete'),
  ]),
  createMenuScene('back-office', platformAdmin, ({ t }) => [t('navigation.menu.BackOffice')]),
  {
    name: 'orders',
    account: platformAdmin,
    async prepare(context) {
      const { page, t, demo } = context;
      // The development server leaves no order pending.
      const orders = await demo.platformAdmin.api.get('/admin/orders');
      const items = orders.items.map((order) => ({ ...order, state: 'pending' }));
      await page.route(/\/admin\/orders/, (route) => route.fulfill({ json: { ...orders, items } }));
      await pressControls(context, [
        t('navigation.tabs.More'),
        t('navigation.menu.BackOffice'),
        t('subscription.orders.title'),
      ]);
    },
  },
  createScene('forgot', undefined, ({ t }) => [t('auth.signIn.forgotPassword')]),
  {
    name: 'reset',
    async prepare({ t, pressControl, fillField }) {
      await pressControl(t('auth.signIn.forgotPassword'));
      await fillField(t('auth.email'), newCustomer);
      await pressControl(t('settings.recovery.hasCode'));
    },
  },
];
