import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/fakes/billing';
import { PlanChangeScreen } from '../../../src/views/subscription/PlanChangeScreen';
import { buildOrder } from '../../support/accounts';
import { buildUser } from '../../support/builders';
import { createTestServices } from '../../support/fakes';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';

async function renderPlanChange(losses = {}) {
  const billing = createFakeBilling();
  const rendered = await renderScreen(PlanChangeScreen, {
    params: { offer: { plan: buildUser().plan }, isImmediate: false },
    services: { ...createTestServices(), createBilling: billing.createService },
    routes: {
      'GET /subscription/preview': {
        readOnlySiteCount: 0,
        readOnlySiteNames: [],
        readOnlyUserNames: [],
        lostFeatures: [],
        ...losses,
      },
      'POST /subscription/orders': buildOrder(),
    },
  });
  return { ...rendered, billing };
}

it('places an order, after saying that it is activated once paid', async () => {
  const { server } = await renderPlanChange();
  await screen.findByText(/activate the plan once it is paid/);

  await pressButton('Place the order');

  expect(await screen.findByText('Your order for Pro Team was placed')).toBeOnTheScreen();
  expect(server.getRequests('POST /subscription/orders')[0].body).toEqual({ planId: 'pro_team' });
});

it('sends no order when the purchase is cancelled', async () => {
  const { server, billing } = await renderPlanChange();
  billing.cancelNextPurchase();

  await pressButton('Place the order');

  expect(await screen.findByText('Purchase cancelled. Nothing has changed.')).toBeOnTheScreen();
  expect(server.getRequests('POST /subscription/orders')).toEqual([]);
});

it('offers a retry after a failed purchase', async () => {
  const { billing } = await renderPlanChange();
  billing.failNextPurchase();
  await pressButton('Place the order');

  await pressButton('Try again');

  expect(await screen.findByText('Your order for Pro Team was placed')).toBeOnTheScreen();
});

it('names what a downgrade makes read-only or unavailable', async () => {
  await renderPlanChange({
    readOnlySiteCount: 12,
    readOnlySiteNames: ['Silo', 'School'],
    readOnlyUserNames: ['Karim Benali'],
    lostFeatures: ['alerts'],
  });

  for (const text of [
    '12 sites become read-only',
    'Silo, School…',
    'Karim Benali',
    'Alerts by push and e-mail',
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});
