import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressByRole } from '../support/interactions';
import { setUpServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';

const server = setUpServer();

const frenchFile = [
  'Parc 2026;;;;',
  'Bâtiment;Ville;GPS;Type;Dernière vérification',
  'Entrepôt Garnier;69960 Corbas;45,668 4,902;PDA;02/05/2026',
  'Silo à grains;38200 Vienne;;Cage maillée;03/04/2026',
].join('\r\n');

test('a spreadsheet becomes sites, whose export imports back unchanged', async () => {
  const professional = await server.createProfessional({ planId: 'pro_solo' });
  const app = await renderApp(await server.createPhone(professional));
  const { documentPicker, share, files } = app.services;
  const contents = Buffer.from(frenchFile, 'latin1');
  documentPicker.document = { name: 'parc.csv', mimeType: 'text/csv', contents };

  await pressButton(/^Import/);
  await pressButton('Choose a file');
  await pressButton('Continue');
  await pressByRole('radio', '2 May 2026');
  await pressButton('Continue');
  expect(await screen.findByText('Mesh · inspected 3 Apr 2026')).toBeOnTheScreen();
  await pressButton('Import 2 sites');
  await pressButton('See my sites');

  expect(await screen.findByText('Entrepôt Garnier')).toBeOnTheScreen();
  expect(screen.getByText('Silo à grains')).toBeOnTheScreen();

  await pressByRole('tab', /More/);
  await pressButton('Export data');
  await pressButton('Export');
  await waitFor(() => expect(share.sharedFiles).toHaveLength(1));
  const [workbook] = share.sharedFiles;
  documentPicker.document = { ...workbook, name: 'data.xlsx', contents: files.readFile(workbook) };
  app.goBack();
  await pressButton('Import sites');
  await pressButton('Choose a file');
  await pressButton('Continue');

  expect(await screen.findByRole('radio', { name: 'Unchanged 2' })).toBeOnTheScreen();
});
