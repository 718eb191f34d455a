import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReportBuilderScreen } from '../../../src/views/reports/builder/ReportBuilderScreen';
import { buildCustomer, buildPage } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { buildDraftReport, buildPublishedReport } from '../../support/reports';

const inspection = {
  id: 'source-1',
  kind: 'inspection',
  title: 'Inspection report',
  date: '2027-06-15',
  authorName: 'Karim Benali',
};
const study = { ...inspection, id: 'source-2', kind: 'level', title: 'Protection level study' };
const pitPhoto = { id: 'photo-1', caption: 'Pit', isPreselected: true, isUploaded: true };
const mastPhoto = { id: 'photo-2', caption: 'Mast', isPreselected: false, isUploaded: true };

function renderBuilder(
  params: object,
  { routes = {}, ...options }: { routes?: object; user?: object } = {},
) {
  return renderScreen(ReportBuilderScreen, {
    params: { siteId: 'site-1', ...params },
    routes: {
      'GET /report-sources': buildPage([inspection, study]),
      'GET /report-sources/source-1': { source: inspection, photos: [pitPhoto, mastPhoto] },
      'GET /report-sources/source-2': { source: study, photos: [] },
      'POST /reports': ({ body }) => buildDraftReport(body),
      'PUT /reports/{id}': ({ body }) => buildDraftReport(body),
      ...routes,
    },
    ...options,
  });
}

async function typeConclusion(text: string) {
  fireEvent.changeText(await screen.findByLabelText(/^Conclusion/), text);
}

async function saveAndGetBody({ server }, route = 'POST /reports') {
  await pressButton('Save and preview');
  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
  return server.getRequests(route)[0].body;
}

test('a new draft has the conclusion and the preselected photos', async () => {
  const builder = await renderBuilder({ sourceId: inspection.id });
  await typeConclusion('Replace the clamp.');

  expect(await saveAndGetBody(builder)).toMatchObject({
    sourceId: inspection.id,
    language: 'en',
    conclusion: 'Replace the clamp.',
    photos: [{ id: pitPhoto.id, caption: 'Pit' }],
  });
});

test('a photo that is not preselected is included by a tap', async () => {
  const builder = await renderBuilder({ sourceId: inspection.id });

  fireEvent.press(await screen.findByLabelText(/Mast/));

  expect((await saveAndGetBody(builder)).photos).toMatchObject([
    { id: pitPhoto.id },
    { id: mastPhoto.id },
  ]);
});

test('the conclusion stays and the photos go when the source changes', async () => {
  const builder = await renderBuilder({ sourceId: inspection.id });
  await typeConclusion('Level II is needed.');

  await pressButton(/Inspection report/);
  await pressButton(/Protection level study/);
  await waitFor(() => expect(screen.queryByDisplayValue('Pit')).toBeNull());

  expect(await saveAndGetBody(builder)).toMatchObject({
    sourceId: study.id,
    conclusion: 'Level II is needed.',
    photos: [],
  });
});

test('a warning names the photos that are not uploaded yet', async () => {
  const photos = [{ ...pitPhoto, isUploaded: false }];
  await renderBuilder(
    { sourceId: inspection.id },
    { routes: { 'GET /report-sources/source-1': { source: inspection, photos } } },
  );

  expect(await screen.findByText('1 photo has not been uploaded yet.')).toBeOnTheScreen();
});

test('editing a draft updates it', async () => {
  const draft = buildDraftReport({ version: 3, language: 'fr' });
  const builder = await renderBuilder(
    { reportId: draft.id },
    { routes: { 'GET /reports/{id}': draft } },
  );

  expect(await saveAndGetBody(builder, 'PUT /reports/{id}')).toMatchObject({
    version: 3,
    language: 'fr',
  });
});

test('editing a published report creates a revision with its content', async () => {
  const published = buildPublishedReport({ conclusion: 'Sound.' });
  const builder = await renderBuilder(
    { reportId: published.id },
    { routes: { 'GET /reports/{id}': published } },
  );

  expect(await saveAndGetBody(builder)).toMatchObject({
    previousId: published.id,
    conclusion: 'Sound.',
  });
});

test('the draft of a lost response is updated by the next save', async () => {
  const routes = {
    'POST /reports': buildErrorResponse(409, 'already_exists'),
    'GET /reports/{id}': buildDraftReport(),
  };
  const builder = await renderBuilder({ sourceId: inspection.id }, { routes });
  await typeConclusion('Second attempt');

  expect(await saveAndGetBody(builder, 'PUT /reports/{id}')).toMatchObject({
    version: 1,
    conclusion: 'Second attempt',
  });
});

test('a refused save shows the reason and keeps the conclusion', async () => {
  const routes = { 'POST /reports': buildErrorResponse(403, 'forbidden', 'Not allowed.') };
  await renderBuilder({ sourceId: inspection.id }, { routes });
  await typeConclusion('Replace the clamp.');

  await pressButton('Save and preview');

  expect(await screen.findByText('Not allowed.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Replace the clamp.')).toBeOnTheScreen();
});

test('other sources are offered when the requested one is gone', async () => {
  await renderBuilder({ sourceId: 'deleted' });

  expect(await screen.findByText(study.title)).toBeOnTheScreen();
  expect(screen.getByText(/was deleted or has not synced yet/)).toBeOnTheScreen();
});

test('a plan without reports leads to Subscription', async () => {
  const { navigations } = await renderBuilder({}, { user: buildCustomer() });

  await pressButton('See the plans');

  expect(navigations).toEqual([
    { name: 'Subscription', params: { reason: 'Reports are part of the professional plans.' } },
  ]);
});

test('the author stops waiting for a photo that was never uploaded', async () => {
  const lostPhoto = { id: 'photo-3', isPreselected: true, isUploaded: false };
  const routes = {
    'GET /report-sources/source-1': { source: inspection, photos: [pitPhoto, lostPhoto] },
  };
  const builder = await renderBuilder({ sourceId: inspection.id }, { routes });

  await pressButton('Stop waiting');

  expect((await saveAndGetBody(builder)).photos).toMatchObject([{ id: pitPhoto.id }]);
});
