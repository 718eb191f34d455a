import { screen, waitFor } from '@testing-library/react-native';
import { DeclineOrderScreen } from '../../../src/views/backOffice/DeclineOrderScreen';
import { OrdersScreen } from '../../../src/views/backOffice/OrdersScreen';
import { buildPage } from '../../support/builders';
import { renderScreen } from '../../support/render';
import { buildOrder } from '../../support/accounts';
import { fillField, pressButton } from '../../support/interactions';

const order = buildOrder();

it('removes an order from the pending list once it is activated', async () => {
  let pendingOrders = [order];
  await renderScreen(OrdersScreen, {
    routes: {
      'GET /admin/orders': () => buildPage(pendingOrders),
      [`POST /admin/orders/${order.id}/activate`]: () => {
        pendingOrders = [];
        return order;
      },
    },
  });

  await pressButton('Activate');
  await pressButton('Confirm');

  expect(await screen.findByText('No orders here')).toBeVisible();
});

it('declines an order only with a reason', async () => {
  const route = `POST /admin/orders/${order.id}/decline`;
  const { server, isScreenOpen } = await renderScreen(DeclineOrderScreen, {
    params: { orderId: order.id, number: order.number, holderName: order.holderName },
    routes: { [route]: order },
  });

  await pressButton('Decline the order');
  await fillField('Reason', 'Not paid');
  await pressButton('Decline the order');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(server.getRequests(route).map(({ body }) => body)).toEqual([{ reason: 'Not paid' }]);
});
