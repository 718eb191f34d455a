import { screen, waitFor } from '@testing-library/react-native';

import { StudyEditorScreen } from '../../../src/views/studies/editor/StudyEditorScreen';
import { buildPage, buildSite } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { renderScreen } from '../../support/render';
import { fillFields, pressByRole } from '../../support/interactions';
import { LEVEL_INPUTS } from '../../support/studies';

const PREVIEW_ROUTE = 'POST /studies/preview';
const RANGE_MESSAGE = 'Enter a value from 0 to 8,760.';
const site = buildSite(LEVEL_INPUTS);

/** Every preview is refused. The acceptance tests cover the results, with the real server. */
async function renderEditor() {
  const { server } = await renderScreen(StudyEditorScreen, {
    sites: [site],
    params: { siteId: site.id, kind: 'risk' },
    routes: {
      'GET /studies': buildPage([]),
      [PREVIEW_ROUTE]: buildErrorResponse(422, 'invalid_fields', 'Invalid', {
        'inputs.zones.0.hoursPerYear': RANGE_MESSAGE,
      }),
    },
  });
  return () => server.getRequests(PREVIEW_ROUTE).at(-1)?.body.inputs;
}

test('another preset replaces unedited lines and zones without a question', async () => {
  const getInputs = await renderEditor();
  await pressByRole('radio', 'Hospital');

  await pressByRole('radio', 'House');

  await waitFor(() =>
    expect(getInputs()?.zones).toMatchObject([{ name: 'Living area', personCount: 5 }]),
  );
});

test('another preset asks before it replaces an edited zone', async () => {
  await renderEditor();
  await pressByRole('radio', 'House');
  await pressByRole('radio', 'Zones');
  await pressByRole('button', /^Living area/);
  await fillFields({ People: '8' });
  await pressByRole('button', 'Done');
  await pressByRole('radio', 'Structure');

  await pressByRole('radio', 'Office');

  expect(await screen.findByText('Replace the lines and zones?')).toBeOnTheScreen();
});

test('saving opens the step of the first missing field', async () => {
  await renderEditor();
  await pressByRole('radio', 'House');
  await pressByRole('radio', 'Risk');

  await pressByRole('button', 'Save study');

  expect(await screen.findByText('Say where this Ng comes from.')).toBeOnTheScreen();
});

test('the result step leads to the zones when there are none', async () => {
  await renderEditor();
  await fillFields({ 'Source of the value': 'National map' });
  await pressByRole('radio', 'Risk');

  await pressByRole('button', 'Show which fields');

  expect(await screen.findByText(/Add at least one zone/)).toBeOnTheScreen();
});

test('the result step leads to the zone field that the server refused', async () => {
  await renderEditor();
  await pressByRole('radio', 'House');
  await pressByRole('radio', 'Risk');
  await screen.findByText('Invalid');

  await pressByRole('button', 'Show which fields');
  await pressByRole('button', /To correct/);

  expect(await screen.findByText(RANGE_MESSAGE)).toBeOnTheScreen();
});
