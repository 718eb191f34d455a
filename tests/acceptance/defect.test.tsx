import { screen, waitFor, within } from '@testing-library/react-native';

import { chooseVerdicts, fillField, PASSING_VERDICTS, takePhoto } from '../support/fieldwork';
import { pressButton } from '../support/interactions';
import { setUpServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';

const server = setUpServer();

async function createInstallation() {
  const professional = await server.createProfessional({ planId: 'pro_solo' });
  const site = await server.createSite(professional, { name: 'Vienne silo' });
  const installation = await professional.api.post('/installations', {
    body: { siteId: site.id, standard: 'nf_c_17_102', type: 'ese_rod' },
  });
  return { professional, installation };
}

async function waitForHomeStatus(expectedStatus: string) {
  await waitFor(() =>
    expect(
      within(screen.getByRole('button', { name: /Vienne silo/ })).getByText(expectedStatus),
    ).toBeOnTheScreen(),
  );
}

test('check 7: an inspection with a failed item opens a defect and sets the status to defect', async () => {
  const { professional } = await createInstallation();
  const app = await renderApp(await server.createPhone(professional));
  await pressButton(/Vienne silo/);
  await pressButton('Start inspection');
  await screen.findByText('Rod head');

  fillField('Resistance', '6,4');
  chooseVerdicts({ ...PASSING_VERDICTS, 'Rod head': 'Fail' });
  await pressButton('Finish inspection');
  await pressButton('Confirm and finish');
  await screen.findByText('Failed');
  app.goBack();
  app.goBack();

  await waitForHomeStatus('Defect');
  expect((await professional.api.get('/defects')).items).toMatchObject([
    { itemKey: 'rod_head', state: 'open' },
  ]);
});

test('check 7: marking the defect as fixed returns the status to ok', async () => {
  const { professional, installation } = await createInstallation();
  await professional.api.post('/inspections', {
    body: {
      installationId: installation.id,
      date: installation.periodicDueOn,
      kind: 'visual',
      state: 'final',
      items: [{ key: 'rod_head', verdict: 'fail' }],
    },
  });
  const app = await renderApp(await server.createPhone(professional));
  await waitForHomeStatus('Defect');
  await pressButton(/Vienne silo/);
  await pressButton(/Rod head/);

  await pressButton('Mark as fixed');
  fillField('What was done', 'Head replaced');
  await takePhoto();
  await pressButton('Confirm repair');
  await screen.findByText('Fixed');
  app.goBack();
  app.goBack();

  await waitForHomeStatus('OK');
  expect((await professional.api.get('/defects')).items).toMatchObject([
    { state: 'fixed', fixNote: 'Head replaced', fixPhotos: [{ id: expect.any(String) }] },
  ]);
});
