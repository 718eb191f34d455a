import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../support/fakeServer';
import { pressButton, pressByRole } from '../../support/interactions';
import { buildImportPreview, renderImport, renderImportColumns } from '../../support/transfer';

const dateQuestion = {
  option: 'dateOrder',
  text: 'Which date is 02/05/2026?',
  choices: [
    { value: 'day_first', label: '2 May 2026' },
    { value: 'month_first', label: '5 February 2026' },
  ],
};

async function assignColumn(header, fieldLabel) {
  await pressButton(new RegExp(`^${header}`));
  await pressByRole('radio', fieldLabel);
}

test('refuses a file over 10 MB without sending it', async () => {
  const { server, services } = await renderImport();
  services.documentPicker.document.contents = Buffer.alloc(10 * 2 ** 20 + 1);

  await pressButton('Choose a file');

  expect(await screen.findByText(/This file is larger than 10\sMB/)).toBeOnTheScreen();
  expect(server.getRequests('POST /site-imports/preview')).toEqual([]);
});

test('shows why the server refused the file', async () => {
  const { server } = await renderImport();
  const refusal = buildErrorResponse(422, 'not_a_spreadsheet', 'This is not a spreadsheet.');
  server.setRoutes({ 'POST /site-imports/preview': refusal });

  await pressButton('Choose a file');

  expect(await screen.findByRole('alert')).toHaveTextContent(/sites\.csv.*not a spreadsheet/);
});

test('moves a field to the chosen column', async () => {
  const { getSentOptions } = await renderImportColumns();

  await assignColumn('Enseigne', 'Site name');
  await pressButton('Continue');

  expect(getSentOptions()).toEqual({ fields: ['ignored', 'town', 'name'] });
});

test.each([
  ['Nom', /column that holds the site names/],
  ['Ville', /address, the town or the coordinates/],
])('does not continue without the column %s', async (header, expectedMessage) => {
  await renderImportColumns();

  await assignColumn(header, 'Not imported');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('keeps the chosen columns when the connection fails', async () => {
  const { setAirplaneMode } = await renderImportColumns();
  await assignColumn('Enseigne', 'Site name');
  await setAirplaneMode(true);

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/connection/);
  expect(screen.getByRole('button', { name: 'Enseigne' })).toHaveTextContent(/Site name/);
});

test('reads another sheet without the columns chosen for the first', async () => {
  const sheets = { sheetName: 'North', sheetNames: ['North', 'South'] };
  const { getSentOptions } = await renderImportColumns(sheets);
  await assignColumn('Enseigne', 'Site name');

  await pressButton('Sheet');
  await pressByRole('radio', 'South');

  expect(getSentOptions()).toEqual({ sheetName: 'South' });
});

test('does not continue until a question is answered', async () => {
  await renderImportColumns({ questions: [dateQuestion] });

  await pressButton('Continue');

  expect(await screen.findByText(dateQuestion.text)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('previews the file with the answer', async () => {
  const { server, getSentOptions } = await renderImportColumns({ questions: [dateQuestion] });
  await pressButton('Continue');
  const questions = [{ ...dateQuestion, answer: 'day_first' }];
  server.setRoutes({ 'POST /site-imports/preview': buildImportPreview({ questions }) });

  await pressByRole('radio', '2 May 2026');
  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Import 1 site' })).toBeOnTheScreen();
  expect(getSentOptions()).toEqual({ dateOrder: 'day_first' });
});

test('asks before leaving with changed columns', async () => {
  const { goBack, isScreenOpen } = await renderImportColumns();
  await assignColumn('Enseigne', 'Site name');

  await goBack();

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  expect(isScreenOpen()).toBe(true);
});

test('deletes its copy of the file when it closes', async () => {
  const { services, goBack } = await renderImportColumns();
  await screen.findByText('Check the columns');

  await goBack();

  expect(services.files.contentsByUri.size).toBe(0);
});
