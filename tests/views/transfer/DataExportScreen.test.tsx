import { screen, waitFor } from '@testing-library/react-native';

import { DataExportScreen } from '../../../src/views/transfer/DataExportScreen';
import { pressButton, pressByRole } from '../../support/interactions';
import { renderScreen } from '../../support/render';

function renderExport() {
  return renderScreen(DataExportScreen, {
    routes: { 'GET /site-exports': ({ query }) => new Response(`workbook of ${query.content}`) },
  });
}

async function readSharedFile({ share, files }) {
  await waitFor(() => expect(share.sharedFiles).toHaveLength(1));
  return files.readFile(share.sharedFiles[0]).toString();
}

test('shares the workbook of the chosen records', async () => {
  const { services } = await renderExport();

  await pressByRole('radio', 'Defects');
  await pressButton('Export');

  expect(await readSharedFile(services)).toBe('workbook of defects');
  expect(services.share.sharedFiles[0].path).toMatch(/\/fulmara-defects-[\d-]{10}\.xlsx$/);
});

test('shares the blank template', async () => {
  const { services } = await renderExport();

  await pressButton(/Get a blank template/);

  expect(await readSharedFile(services)).toBe('workbook of template');
});

test('reports a failed download and shares nothing', async () => {
  const { services, setAirplaneMode } = await renderExport();
  await setAirplaneMode(true);

  await pressButton('Export');

  expect(await screen.findByRole('alert')).toHaveTextContent(/connection/);
  expect(services.share.sharedFiles).toEqual([]);
});
