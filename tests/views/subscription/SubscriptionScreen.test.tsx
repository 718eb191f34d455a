import { screen, waitFor } from '@testing-library/react-native';
import { SubscriptionScreen } from '../../../src/views/subscription/SubscriptionScreen';
import { buildCustomer, buildUser } from '../../support/builders';
import { renderScreen } from '../../support/render';
import { buildOrder } from '../../support/accounts';
import { pressButton, pressByRole } from '../../support/interactions';

const freePlan = buildCustomer().plan;
const teamPlan = buildUser().plan;
const teamOffer = { plan: teamPlan, price: { amount: 129, currency: 'EUR' } };

function buildSubscription(overrides = {}) {
  return {
    plan: freePlan,
    siteCount: 1,
    userCount: 1,
    canManage: true,
    isActivationImmediate: false,
    ...overrides,
  };
}

function renderSubscription(subscription = buildSubscription(), options = {}) {
  return renderScreen(SubscriptionScreen, {
    routes: {
      'GET /subscription': subscription,
      'GET /plans': { items: [{ plan: freePlan }, teamOffer] },
      'DELETE /subscription/orders/{id}': undefined,
    },
    ...options,
  });
}

it('shows the price and the limits of a plan', async () => {
  await renderSubscription();

  const row = await screen.findByRole('radio', { name: /Pro Team/ });

  expect(row).toHaveTextContent(/€129\.00 a month.*Sites500Users10AlertsYesPro toolsYes/);
});

it('opens the review of the chosen plan', async () => {
  const { navigations } = await renderSubscription();

  await pressByRole('radio', /Pro Team/);
  await pressButton('Switch to Pro Team');

  expect(navigations).toEqual([
    { name: 'PlanChange', params: { offer: teamOffer, isImmediate: false } },
  ]);
});

it('says that a pending order awaits activation', async () => {
  await renderSubscription(buildSubscription({ latestOrder: buildOrder() }));

  expect(await screen.findByText('Order 1042 for Pro Team awaits activation')).toBeVisible();
});

it('counts the sites beyond the limit as read-only', async () => {
  await renderSubscription(buildSubscription({ siteCount: 4 }));

  expect(await screen.findByText('3 read-only')).toBeVisible();
});

it('cancels a pending order', async () => {
  const { server } = await renderSubscription(buildSubscription({ latestOrder: buildOrder() }));

  await pressButton('Cancel the order');
  await pressButton('Cancel it');

  await waitFor(() =>
    expect(server.getRequests('DELETE /subscription/orders/{id}')).toHaveLength(1),
  );
});

it('shows why an order was declined', async () => {
  const latestOrder = buildOrder({ state: 'declined', declineReason: 'No payment received' });

  await renderSubscription(buildSubscription({ latestOrder }));

  expect(await screen.findByText('No payment received')).toBeVisible();
});

it('restores the plan that the server holds', async () => {
  const { server } = await renderSubscription();
  await screen.findByText('Compare the plans');
  server.setRoutes({ 'GET /subscription': buildSubscription({ plan: teamPlan }) });

  await pressButton('Restore my purchase');

  expect(await screen.findByText('Up to date: your plan is Pro Team')).toBeOnTheScreen();
});

it('offers no choice to a technician', async () => {
  await renderSubscription(buildSubscription({ canManage: false }));

  expect(await screen.findByText(/Only your company’s admins/)).toBeVisible();
  expect(screen.queryAllByRole('radio')).toEqual([]);
});

it('tells a customer that studies and reports need a professional account', async () => {
  await renderSubscription(buildSubscription(), { user: buildCustomer() });

  expect(await screen.findByText(/also need a professional account/)).toBeVisible();
});
