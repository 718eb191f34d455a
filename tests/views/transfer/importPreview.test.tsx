import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';
import {
  buildImportPreview,
  buildImportRow,
  buildImportSummary,
  renderImportPreview,
} from '../../support/transfer';

const invalidRow = buildImportRow({
  rowNumber: 7,
  action: 'invalid',
  site: { name: 'Silo', address: 'Vienne', lat: 45.52, lng: 4.87 },
  errors: [{ code: 'invalid_number', message: 'Not a number.', column: 'F', header: 'Hauteur' }],
});
const withInvalidRow = {
  rows: [buildImportRow(), invalidRow],
  summary: buildImportSummary({ invalidRowCount: 1 }),
};
const withPlanError = { planError: { code: 'plan_limit', message: 'Your plan allows 1 site.' } };

async function renderPendingImport() {
  const context = await renderImportPreview();
  context.server.setRoutes({ 'POST /site-imports': () => new Promise(() => {}) });
  await pressButton('Import 1 site');
  return context;
}

test('lists an error first, with its row and column', async () => {
  await renderImportPreview(withInvalidRow);

  expect((await screen.findAllByText(/^Row \d/))[0]).toHaveTextContent('Row 7 · Vienne');
  expect(screen.getByRole('alert')).toHaveTextContent(/Column F · Hauteur.*Not a number\./);
});

test('filters the rows', async () => {
  await renderImportPreview(withInvalidRow);

  await pressByRole('radio', 'New 1');

  expect(screen.getByText(/^Row \d/)).toHaveTextContent('Row 2 · Corbas');
});

test('puts only valid rows on the map', async () => {
  await renderImportPreview(withInvalidRow);

  expect(await screen.findByLabelText('Barn')).toHaveProp('coordinate', { lat: 45.67, lng: 4.9 });
  expect(screen.queryByLabelText('Silo')).toBeNull();
});

test('gives one pin to a site that has several rows', async () => {
  const rows = [2, 3].map((rowNumber) => buildImportRow({ rowNumber, action: 'unchanged' }));

  await renderImportPreview({ rows });

  expect(await screen.findAllByLabelText('Barn')).toHaveLength(1);
});

test('shows the value that an update replaces', async () => {
  const changes = [{ field: 'heightM', label: 'Height (m)', oldValue: '10', newValue: '12.5' }];

  await renderImportPreview({ rows: [buildImportRow({ action: 'update', changes })] });

  expect(await screen.findByText('Height (m): 12.5 instead of 10')).toBeOnTheScreen();
});

test('shows the values of a pressed row', async () => {
  await renderImportPreview();

  await pressButton(/Row 2/);

  expect(await screen.findByText(/^12\.5\sm$/)).toBeOnTheScreen();
});

test('offers no import when the file changes nothing', async () => {
  await renderImportPreview({ summary: buildImportSummary({ createdSiteCount: 0 }) });

  expect(await screen.findByText('This file adds or changes no site.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('imports nothing when the user declines to leave out invalid rows', async () => {
  const { server } = await renderImportPreview(withInvalidRow);

  await pressButton('Import 1 site');
  await pressButton('Cancel');

  expect(server.getRequests('POST /site-imports')).toEqual([]);
});

test('imports exactly what was previewed', async () => {
  const { getSentOptions } = await renderImportPreview();

  await pressButton('Import 1 site');

  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  expect(getSentOptions().previewDigest).toBe('first-digest');
});

test('shows the progress that the server reports', async () => {
  const { emitEvent } = await renderPendingImport();

  await emitEvent('import:progress', { writtenCount: 250, totalCount: 1000 });

  const progressBar = screen.getByRole('progressbar', { name: 'Importing site 250 of 1,000' });
  expect(progressBar).toHaveAccessibilityValue({ now: 25 });
});

test('stays open during the import', async () => {
  const { goBack, isScreenOpen } = await renderPendingImport();

  await goBack();

  expect(isScreenOpen()).toBe(true);
});

test('shows a new preview when the sites changed since the first', async () => {
  const { server } = await renderImportPreview();
  const summary = buildImportSummary({ updatedSiteCount: 1 });
  server.setRoutes({
    'POST /site-imports': buildErrorResponse(409, 'import_outdated', 'Your sites have changed.'),
    'POST /site-imports/preview': buildImportPreview({ summary }),
  });

  await pressButton('Import 1 site');

  expect(await screen.findByText('Your sites have changed.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 sites' })).toBeOnTheScreen();
});

test('leads to Subscription when the file exceeds the plan', async () => {
  const { navigations } = await renderImportPreview(withPlanError);

  await pressButton('See plans');

  expect(navigations).toEqual([
    { name: 'Subscription', params: { reason: 'Your plan allows 1 site.' } },
  ]);
});

test('offers the import once a larger plan is bought', async () => {
  const { server, emitEvent } = await renderImportPreview(withPlanError);
  server.user = { ...server.user, planId: 'enterprise' };
  server.setRoutes({ 'POST /site-imports/preview': buildImportPreview() });

  await emitEvent('user:changed');

  expect(await screen.findByRole('button', { name: 'Import 1 site' })).toBeOnTheScreen();
});
