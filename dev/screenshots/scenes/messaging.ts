import { demoEmails } from '../../demo/logins';
import { FIRMS } from '../../demo/messaging/firms';
import { createMenuScene, createScene, type ListControls } from '../createScene';
import type { Scene } from '../scene';

const { admin, customer, newCustomer, platformAdmin } = demoEmails;
const quotingFirm = FIRMS.alpes.company.name;

function createMessagesScene(
  name: string,
  account: string,
  listControls: ListControls = () => [],
): Scene {
  return createScene(name, account, (context) => [
    context.t('navigation.tabs.Messages'),
    ...listControls(context),
  ]);
}

function createDirectoryScene(name: string, listControls: ListControls = () => []): Scene {
  return createMenuScene(name, customer, (context) => [
    context.t('directory.title'),
    ...listControls(context),
  ]);
}

function createBackOfficeScene(name: string, listControls: ListControls): Scene {
  return createMenuScene(name, platformAdmin, (context) => [
    context.t('navigation.menu.BackOffice'),
    ...listControls(context),
  ]);
}

export const scenes: Scene[] = [
  createMessagesScene('inbox', customer),
  createMessagesScene('empty', newCustomer),
  createMessagesScene('new', customer, ({ t }) => [t('messaging.list.newMessage')]),
  createMessagesScene('site-thread', admin, ({ demo }) => [demo.sites.warehouse.name]),
  createMessagesScene('report-picker', admin, ({ t, demo }) => [
    demo.sites.warehouse.name,
    t('messaging.composer.attach'),
    t('messaging.composer.attachReport'),
  ]),
  createMessagesScene('quote-thread', customer, () => [quotingFirm]),
  createMessagesScene('details', customer, ({ t }) => [quotingFirm, t('messaging.thread.details')]),
  {
    name: 'refused',
    account: `contact@${FIRMS.express.domain}`,
    async prepare({ page, t, demo, pressControl, fillField }) {
      await pressControl(t('navigation.tabs.Messages'));
      await pressControl(demo.customer.user.displayName);
      await fillField(t('messaging.composer.label'), 'Are you still there?');
      await pressControl(t('common.actions.send'));
      await page.getByText(t('common.actions.retry')).waitFor();
    },
  },
  {
    name: 'report-form',
    account: customer,
    async prepare({ page, t, pressControl }) {
      await pressControl(t('navigation.tabs.Messages'));
      await pressControl(FIRMS.express.company.name);
      await page.getByText('Yes, anywhere.').click({ delay: 1500 });
      await pressControl(t('messaging.report.title'));
      await page.getByText(t('messaging.report.submit')).waitFor();
    },
  },
  createDirectoryScene('directory'),
  createDirectoryScene('profile', () => [quotingFirm]),
  createDirectoryScene('quote-form', ({ t }) => [quotingFirm, t('directory.profile.requestQuote')]),
  createMenuScene('listing-editor', admin, ({ t }) => [
    t('navigation.menu.Company'),
    t('accounts.company.listing'),
  ]),
  createBackOfficeScene('listing-queue', ({ t }) => [t('directory.review.listTitle')]),
  createBackOfficeScene('listing-review', ({ t }) => [
    t('directory.review.listTitle'),
    FIRMS.armor.company.name,
  ]),
  createBackOfficeScene('report-queue', ({ t }) => [t('messaging.moderation.reports')]),
  createBackOfficeScene('report-review', ({ t }) => [
    t('messaging.moderation.reports'),
    FIRMS.express.adminName,
  ]),
  createMenuScene('blocked', customer, ({ t }) => [
    t('navigation.menu.Settings'),
    t('settings.blockedUsers'),
  ]),
  createBackOfficeScene('suspensions', ({ t }) => [t('messaging.moderation.suspensions')]),
  createBackOfficeScene('log', ({ t }) => [t('messaging.moderation.log')]),
];
