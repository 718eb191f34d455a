import { fireEvent, screen } from '@testing-library/react-native';

import { QuoteRequestScreen } from '../../../src/views/directory/QuoteRequestScreen';
import { buildErrorResponse } from '../../support/fakeServer';
import { buildDirectoryEntry, COUNTRY_ROUTES } from '../../support/messaging';
import { renderScreen } from '../../support/render';

function renderForm() {
  return renderScreen(QuoteRequestScreen, {
    params: { companyId: 'company', skill: 'repair' },
    routes: {
      ...COUNTRY_ROUTES,
      'GET /directory/{id}': buildDirectoryEntry(),
      'POST /conversations': buildErrorResponse(429, 'rate_limited', 'Try again tomorrow.'),
    },
  });
}

it('asks for the details of the work', async () => {
  await renderForm();

  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

  expect(await screen.findByText('Fill in this field.')).toBeVisible();
});

it('keeps the typed text when the server refuses the conversation', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Details'), 'The conductor is cut.');

  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

  expect(await screen.findByText('Try again tomorrow.')).toBeVisible();
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('The conductor is cut.');
});
