import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { applyOffset } from '../../../src/utils/geo';
import { StudyEditorScreen } from '../../../src/views/studies/editor/StudyEditorScreen';
import { buildPage, buildSite } from '../../support/builders';
import { renderScreen } from '../../support/render';
import { fillFields, pressByRole } from '../../support/interactions';
import {
  buildEseCalculation,
  buildLevelCalculation,
  buildPointResult,
  buildStudy,
} from '../../support/studies';

const PREVIEW_ROUTE = 'POST /studies/preview';
const defaultSite = buildSite({ lengthM: 40, widthM: 20 });
const uncoveredPoint = buildPointResult({ name: 'Loading bay', isCovered: false, marginM: -16.26 });

async function renderEditor({ site = defaultSite, studies = [], results = {} } = {}) {
  const { server } = await renderScreen(StudyEditorScreen, {
    sites: [site],
    params: { siteId: site.id, kind: 'ese' },
    routes: {
      'GET /studies': buildPage(studies),
      [PREVIEW_ROUTE]: ({ body }) => buildEseCalculation(body.inputs, results),
    },
  });
  await screen.findByText('54.5 m');
  return () => server.getRequests(PREVIEW_ROUTE).at(-1).body.inputs;
}

function matchOffset(eastM: number, northM: number) {
  const { lat, lng } = applyOffset(defaultSite, { eastM, northM });
  return { lat: expect.closeTo(lat, 7), lng: expect.closeTo(lng, 7) };
}

test('the level is preset from the latest study', async () => {
  await renderEditor({
    studies: [buildStudy(defaultSite, buildLevelCalculation({ level: 'III' }))],
  });

  expect(screen.getByRole('radio', { name: 'III' })).toBeChecked();
});

test('a site without a position gets a radius but no map', async () => {
  await renderEditor({ site: buildSite({ lat: undefined, lng: undefined }) });

  expect(screen.queryByRole('button', { name: 'Map' })).not.toBeOnTheScreen();
});

test.each([
  [
    { points: [uncoveredPoint], minimumDeltaTUs: 46 },
    /Loading bay is 16.3 m outside.*A rod of at least 46 µs covers every point/,
  ],
  [{ points: [uncoveredPoint], needsAnotherRod: true }, /Another rod is needed/],
  [
    { points: [{ ...uncoveredPoint, isMastTooShort: true }], minimumMastHeightM: 6.5 },
    /Mast too short for Loading bay.*A height of 6.5 m/,
  ],
])('an uncovered point is flagged with its remedy (case %#)', async (results, expectedText) => {
  await renderEditor({ results });

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('the suggested ΔT is applied with one tap', async () => {
  await renderEditor({ results: { points: [uncoveredPoint], minimumDeltaTUs: 46 } });

  await pressByRole('button', /Use 46/);

  expect(screen.getByLabelText('Triggering advance ΔT')).toHaveDisplayValue('46');
});

test('a capped ΔT is explained', async () => {
  await renderEditor({ results: { masts: [{ deltaTUs: 60, isDeltaTCapped: true, rpM: 86.5 }] } });

  expect(screen.getByText(/is calculated as 60/)).toBeOnTheScreen();
});

test('a point is added by typing its offsets and elevation', async () => {
  const getInputs = await renderEditor();

  await pressByRole('button', 'Add point');
  await fillFields({
    Name: 'Chimney',
    'Height above roof': '1,5',
    'Offset east': '-12',
    'Offset north': '3',
  });

  await waitFor(() =>
    expect(getInputs().points[4]).toMatchObject({
      name: 'Chimney',
      elevationM: 1.5,
      ...matchOffset(-12, 3),
    }),
  );
});

test('removing the last point leaves the others', async () => {
  const getInputs = await renderEditor();

  await pressByRole('button', /^Corner 4/);
  await pressByRole('button', 'Remove');

  await waitFor(() =>
    expect(getInputs().points.map(({ name }) => name)).toEqual([
      'Corner 1',
      'Corner 2',
      'Corner 3',
    ]),
  );
});

test('the remaining rod keeps its values when the first one is removed', async () => {
  const getInputs = await renderEditor();
  await pressByRole('button', 'Add rod');
  await fillFields({ 'Triggering advance ΔT': '45' });
  await pressByRole('button', 'Done');

  await pressByRole('button', /^Rod 1/);
  await pressByRole('button', 'Remove');

  await waitFor(() => expect(getInputs().masts).toMatchObject([{ name: 'Rod 2', deltaTUs: 45 }]));
  expect(await screen.findByLabelText('Triggering advance ΔT')).toHaveDisplayValue('45');
});

test('new corners replace the previous ones', async () => {
  const getInputs = await renderEditor();

  await pressByRole('button', 'Building corners');
  await fillFields({ Length: '60' });
  await pressByRole('button', 'Place the corners');

  await waitFor(() => expect(getInputs().points[0]).toMatchObject(matchOffset(-30, 10)));
  expect(getInputs().points).toHaveLength(4);
});

describe('on the map', () => {
  test('the rod has a circle of its radius', async () => {
    await renderEditor();

    await pressByRole('button', 'Map');

    expect(screen.getByTestId('map').props.circles).toMatchObject([
      { radiusM: 54.54, center: matchOffset(0, 0) },
    ]);
  });

  test('a tap adds a point', async () => {
    const getInputs = await renderEditor();
    await pressByRole('button', 'Map');

    fireEvent.press(screen.getByTestId('map'), applyOffset(defaultSite, { eastM: 30, northM: -5 }));
    await pressByRole('button', 'A point to protect');

    await waitFor(() =>
      expect(getInputs().points[4]).toMatchObject({ name: 'Point 1', ...matchOffset(30, -5) }),
    );
  });

  test('a drag moves the rod', async () => {
    const getInputs = await renderEditor();
    await pressByRole('button', 'Map');

    fireEvent(
      screen.getByLabelText('Rod 1'),
      'dragEnd',
      applyOffset(defaultSite, { eastM: 8, northM: 4 }),
    );

    await waitFor(() => expect(getInputs().masts[0]).toMatchObject(matchOffset(8, 4)));
  });
});
