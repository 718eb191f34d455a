import { screen, waitFor } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/fakes/billing';
import { SubscriptionScreen } from '../../../src/views/subscription/SubscriptionScreen';
import { buildCustomer, buildUser } from '../../support/builders';
import { createTestServices } from '../../support/fakes';
import { renderScreen } from '../../support/render';
import { buildOrder } from '../../support/accounts';
import { pressButton, pressByRole } from '../../support/interactions';

const freePlan = buildCustomer().plan;
const teamPlan = buildUser().plan;
const NO_LOSSES = {
  readOnlySiteCount: 0,
  readOnlySiteNames: [],
  readOnlyUserNames: [],
  lostFeatures: [],
};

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

async function renderSubscription(subscription = buildSubscription(), options = {}) {
  const billing = createFakeBilling();
  const rendered = await renderScreen(SubscriptionScreen, {
    services: { ...createTestServices(), createBilling: billing.createService },
    routes: {
      'GET /subscription': subscription,
      'GET /plans': {
        items: [
          { plan: freePlan, price: { amount: 0, currency: 'EUR' } },
          { plan: teamPlan, price: { amount: 129, currency: 'EUR' } },
        ],
      },
      'GET /subscription/preview': NO_LOSSES,
      'POST /subscription/orders': buildOrder(),
      'DELETE /subscription/orders/{id}': undefined,
    },
    ...options,
  });
  return { ...rendered, billing };
}

async function orderTeamPlan() {
  await pressByRole('radio', /Pro Team/);
  await pressButton('Switch to Pro Team');
  await pressButton('Place the order');
}

it('shows the price and the limits of a plan', async () => {
  await renderSubscription();

  const row = await screen.findByRole('radio', { name: /Pro Team/ });

  expect(row).toHaveTextContent(/€129\.00 a month.*Sites500Users10AlertsYesPro toolsYes/);
});

it('says that an order awaits activation once it is placed', async () => {
  const { server } = await renderSubscription();
  await screen.findByText('Compare the plans');
  server.setRoutes({ 'GET /subscription': buildSubscription({ latestOrder: buildOrder() }) });

  await orderTeamPlan();

  expect(await screen.findByText('Your order for Pro Team was placed')).toBeOnTheScreen();
  expect(await screen.findByText('Order 1042 for Pro Team awaits activation')).toBeVisible();
  expect(server.getRequests('POST /subscription/orders')[0].body).toEqual({ planId: 'pro_team' });
});

it('sends no order when the purchase is cancelled', async () => {
  const { server, billing } = await renderSubscription();
  billing.cancelNextPurchase();

  await orderTeamPlan();

  expect(await screen.findByText('Purchase cancelled. Nothing has changed.')).toBeOnTheScreen();
  expect(server.getRequests('POST /subscription/orders')).toEqual([]);
});

it('offers a retry after a failed purchase', async () => {
  const { billing } = await renderSubscription();
  billing.failNextPurchase();
  await orderTeamPlan();

  await pressButton('Try again');
  await pressButton('Place the order');

  expect(await screen.findByText('Your order for Pro Team was placed')).toBeOnTheScreen();
});

it('names what becomes read-only before a downgrade is confirmed', async () => {
  const { server } = await renderSubscription(buildSubscription({ plan: teamPlan }));
  server.setRoutes({
    'GET /subscription/preview': {
      readOnlySiteCount: 12,
      readOnlySiteNames: ['Silo', 'School'],
      readOnlyUserNames: ['Karim Benali'],
      lostFeatures: ['alerts'],
    },
  });

  await pressByRole('radio', /Free/);
  await pressButton('Switch to Free');

  const message = await screen.findByText(/12 sites become read-only: Silo, School…/);
  expect(message).toHaveTextContent(/1 member becomes read-only: Karim Benali.*alerts by push/);
  expect(server.getRequests('POST /subscription/orders')).toEqual([]);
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
