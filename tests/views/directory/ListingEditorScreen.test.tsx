import { fireEvent, screen } from '@testing-library/react-native';

import { ListingEditorScreen } from '../../../src/views/directory/ListingEditorScreen';
import { buildListing } from '../../support/messaging';
import { renderScreen } from '../../support/render';

async function renderEditor(listings) {
  const routes = {
    'GET /company/listing': listings,
    'PUT /company/listing': { submitted: buildListing() },
  };
  const result = await renderScreen(ListingEditorScreen, { routes });
  await screen.findByLabelText('Description');
  return result;
}

it('submits one region per line and shows that the listing waits for review', async () => {
  const { server } = await renderEditor({});
  fireEvent.changeText(screen.getByLabelText('Description'), 'Repairs.');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Earthing' }));
  fireEvent.changeText(screen.getByLabelText('Regions served'), 'Savoie\n\n Isère \n');

  fireEvent.press(screen.getByRole('button', { name: 'Submit for review' }));

  expect(await screen.findByText('Waiting for review')).toBeVisible();
  expect(server.getRequests('PUT /company/listing')[0].body).toEqual({
    description: 'Repairs.',
    skills: ['earthing'],
    regions: ['Savoie', 'Isère'],
    certifications: [],
  });
});

it('refuses a region of more than 80 characters', async () => {
  await renderEditor({ submitted: buildListing() });
  fireEvent.changeText(screen.getByLabelText('Regions served'), 'a'.repeat(81));

  fireEvent.press(screen.getByRole('button', { name: 'Submit for review' }));

  expect(await screen.findByText('Use at most 80 characters per line.')).toBeVisible();
});

it('shows a rejection’s reason beside the text to correct', async () => {
  await renderEditor({
    submitted: buildListing({ state: 'rejected', rejectionReason: 'Name your certifier.' }),
  });

  expect(screen.getByText('Name your certifier.')).toBeVisible();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Rope access and repairs.');
});
