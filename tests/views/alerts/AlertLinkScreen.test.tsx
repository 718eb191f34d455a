import { screen, waitFor } from '@testing-library/react-native';

import { AlertLinkScreen } from '../../../src/views/alerts/AlertLinkScreen';
import { buildAlert } from '../../support/alerts';
import { renderScreen } from '../../support/render';

const alert = buildAlert();
const params = { alertId: alert.id };

it('marks the linked alert as read', async () => {
  const { server } = await renderScreen(AlertLinkScreen, {
    params,
    routes: { 'GET /alerts/{id}': alert, 'POST /alerts/{id}/read': alert },
  });

  await waitFor(() => expect(server.getRequests(`POST /alerts/${alert.id}/read`)).toHaveLength(1));
});

it("explains a link to another account's alert", async () => {
  await renderScreen(AlertLinkScreen, { params });

  expect(await screen.findByText('This alert is not available')).toBeVisible();
});
