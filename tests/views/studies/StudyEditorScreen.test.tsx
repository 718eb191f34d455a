import { screen, waitFor } from '@testing-library/react-native';

import { StudyEditorScreen } from '../../../src/views/studies/editor/StudyEditorScreen';
import { buildPage, buildSite, buildUser } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { renderScreen } from '../../support/render';
import { fillFields, pressByRole } from '../../support/interactions';
import { buildLevelCalculation, buildStudy, LEVEL_INPUTS } from '../../support/studies';

const user = buildUser();
const site = buildSite(LEVEL_INPUTS);
const study = buildStudy(
  site,
  buildLevelCalculation({ inputs: { ...LEVEL_INPUTS, heightM: 14.5 } }),
);

function renderEditor({ routes = {}, params = {}, services = undefined } = {}) {
  return renderScreen(StudyEditorScreen, {
    user,
    services,
    sites: [site],
    params: { siteId: site.id, kind: 'level', ...params },
    routes: {
      'GET /studies': buildPage([]),
      'GET /studies/{id}': study,
      'POST /studies/preview': buildLevelCalculation(),
      'POST /studies': study,
      ...routes,
    },
  });
}

test('saving sends only the thunderstorm days when they are the known value', async () => {
  const { server } = await renderEditor();
  await pressByRole('radio', 'Thunderstorm days');
  await fillFields({ 'Thunderstorm days per year': '25' });

  await pressByRole('button', 'Save study');

  await waitFor(() => expect(server.getRequests('POST /studies')).toHaveLength(1));
  const { inputs } = server.getRequests('POST /studies')[0].body;
  expect(inputs.thunderstormDays).toBe(25);
  expect(inputs).not.toHaveProperty('flashDensity');
});

test('a typed Ng is not saved without its source', async () => {
  const { server } = await renderEditor();

  await pressByRole('button', 'Save study');

  expect(await screen.findByText('Say where this Ng comes from.')).toBeOnTheScreen();
  expect(server.getRequests('POST /studies')).toEqual([]);
});

test('saving again after a lost reply reuses the id', async () => {
  const { server, navigations } = await renderEditor({
    routes: { 'POST /studies': () => Promise.reject(new TypeError('Network request failed')) },
  });
  await fillFields({ 'Source of the value': 'National map' });
  await pressByRole('button', 'Save study');
  await screen.findByRole('alert');
  server.setRoutes({ 'POST /studies': study });

  await pressByRole('button', 'Save study');

  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'StudyDetail', params: { studyId: study.id } }]),
  );
  const [first, second] = server.getRequests('POST /studies');
  expect(second.body.id).toBe(first.body.id);
});

test('the range of a refused field shows until its value is corrected', async () => {
  const message = 'Enter a value above 0 and up to 300.';
  await renderEditor({
    routes: {
      'POST /studies/preview': ({ body }) =>
        body.inputs.heightM > 300
          ? buildErrorResponse(422, 'invalid_fields', 'Invalid', { 'inputs.heightM': message })
          : buildLevelCalculation(),
    },
  });
  await fillFields({ Height: '301' });
  await screen.findByText(message);

  await fillFields({ Height: '30' });

  await screen.findByText('4,827 m²');
  expect(screen.queryByText(message)).not.toBeOnTheScreen();
});

test('both levels show when the coefficient method applies', async () => {
  const coefficientMethod = {
    c2: 1,
    c3: 2,
    c4: 3,
    c5: 10,
    c: 60,
    nc: 0.00009,
    efficiency: 0.99,
    level: 'I',
    needsAdditionalMeasures: true,
  };

  await renderEditor({
    routes: { 'POST /studies/preview': buildLevelCalculation({ coefficientMethod, level: 'I' }) },
  });

  expect(await screen.findByText(/the stricter level governs/)).toBeOnTheScreen();
  expect(screen.getByText('Level IV')).toBeOnTheScreen();
  expect(screen.getByText(/Level I alone is not enough/)).toBeOnTheScreen();
});

test('a duplicate starts from the inputs of its source', async () => {
  await renderEditor({ params: { sourceStudyId: study.id } });

  expect(await screen.findByLabelText('Height')).toHaveDisplayValue('14.5');
});

test('inputs typed offline are restored after a restart', async () => {
  const { services, stores, setAirplaneMode } = await renderEditor();
  setAirplaneMode(true);
  await fillFields({ Height: '17' });
  await screen.findByText(/Your entries are kept on this phone/);

  screen.unmount();
  stores.dispose();
  await renderEditor({ services });

  expect(await screen.findByLabelText('Height')).toHaveDisplayValue('17');
});

test.each([
  ['Keep a draft on this phone', '17'],
  ['Discard the entries', '10'],
])('leaving with "%s" reopens with a height of %s', async (choice, expectedHeight) => {
  const { services, stores, goBack, isScreenOpen } = await renderEditor();
  await fillFields({ Height: '17' });

  goBack();
  await pressByRole('button', choice);
  await waitFor(() => expect(isScreenOpen()).toBe(false));
  screen.unmount();
  stores.dispose();
  await renderEditor({ services });

  expect(await screen.findByLabelText('Height')).toHaveDisplayValue(expectedHeight);
});
