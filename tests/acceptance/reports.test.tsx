import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { receiveCode } from '../../dev/demo/mailbox';
import { pressButton } from '../support/interactions';
import { setUpServer, type TestAccount } from '../support/realServer';
import { renderApp } from '../support/renderApp';
import { createLevelStudy, publishLevelReport } from '../support/reports';

const server = setUpServer();
const NOT_FOUND_MESSAGE = /is not shared with you/;

async function createParties() {
  const professional = await server.createProfessional({ planId: 'pro_solo' });
  return {
    professional,
    customer: await server.createCustomer(),
    site: await server.createSite(professional),
  };
}

async function createSharedReport() {
  const { professional, customer, site } = await createParties();
  return {
    professional,
    customer,
    report: await publishLevelReport(professional, site.id, customer),
  };
}

async function openReports() {
  fireEvent.press(await screen.findByRole('tab', { name: /More/ }));
  await pressButton('Reports');
}

async function openDocumentsTab(account: TestAccount) {
  const app = await renderApp(await server.createPhone(account));
  await pressButton(/Corbas warehouse/);
  fireEvent.press(await screen.findByRole('tab', { name: /Documents/ }));
  return app;
}

async function readShownFile({ services }: Awaited<ReturnType<typeof renderApp>>) {
  return services.files.readFile((await screen.findByTestId('pdf')).props.file).toString('latin1');
}

test('check 8: publishing from the builder shares the report with the preselected customer', async () => {
  const { professional, customer, site } = await createParties();
  const { email } = customer.user;
  const code = await receiveCode(server.mailDirectory, {
    address: email,
    sendEmail: () =>
      professional.api.post('/invitations', {
        body: { kind: 'site_customer', email, siteId: site.id },
      }),
  });
  await customer.api.post('/invitations/accept', { body: { code } });
  await createLevelStudy(professional, site.id);
  await openDocumentsTab(professional);

  await pressButton('New report');
  await screen.findByText('Study or inspection');
  await pressButton(/Protection level study/);
  await pressButton('Save and preview');
  await pressButton('Publish');
  await screen.findByRole('checkbox', { name: 'Hélène Garnier', checked: true });
  await pressButton('Confirm and publish');

  await screen.findByText('Report published');
  expect((await customer.api.get('/reports')).items).toMatchObject([
    { title: 'Protection level study', state: 'published' },
  ]);
});

test('check 8: a customer sees a report as soon as it is shared, and opens its PDF', async () => {
  const { professional, customer, site } = await createParties();
  const app = await renderApp(await server.createPhone(customer));
  await openReports();
  await screen.findByText('No reports here');

  await publishLevelReport(professional, site.id, customer);

  await pressButton(/Protection level study/);
  expect(await readShownFile(app)).toMatch(/^%PDF-/);
});

test('check 8: a third user can open neither the report nor its file', async () => {
  const { report } = await createSharedReport();
  const thirdUser = await server.createCustomer();
  const app = await renderApp(await server.createPhone(thirdUser));
  await screen.findByText('No sites yet');

  app.openLink(`fulmara://reports/${report.id}`);
  const fileResponse = await fetch(`${server.url}/reports/${report.id}/pdf`, {
    headers: { Authorization: `Bearer ${thirdUser.token}` },
  });

  expect(await screen.findByText(NOT_FOUND_MESSAGE)).toBeOnTheScreen();
  expect(fileResponse.status).toBe(404);
});

describe('a report kept on the phone', () => {
  async function keepReport() {
    const parties = await createSharedReport();
    const app = await renderApp(await server.createPhone(parties.customer));
    await openReports();
    await pressButton(/Protection level study/);
    await pressButton('More actions');
    await pressButton('Keep on this phone');
    await screen.findByText('This report now opens without a connection.');
    return { ...parties, app };
  }

  test('opens offline after the system has purged the cache', async () => {
    const { app } = await keepReport();
    app.setAirplaneMode(true);
    await app.services.files.deleteFile({ area: 'cache', path: 'users' });
    await app.restart();

    await openReports();
    fireEvent.press(await screen.findByRole('radio', { name: 'On this phone' }));
    await pressButton(/Protection level study/);

    expect(await readShownFile(app)).toMatch(/^%PDF-/);
  });

  test('is deleted when its author withdraws it', async () => {
    const { app, professional, report } = await keepReport();

    await professional.api.put('/reports/{id}/recipients', {
      params: { path: { id: report.id } },
      body: { sharedWith: [] },
    });

    await screen.findByText(NOT_FOUND_MESSAGE);
    expect([...app.services.files.contentsByUri.keys()]).toEqual([]);
  });
});

describe('a customer on the free plan', () => {
  async function openOwnDocuments() {
    const customer = await server.createCustomer();
    await server.createSite(customer);
    return openDocumentsTab(customer);
  }

  async function attachFile(contents: string) {
    const app = await openOwnDocuments();
    app.services.documentPicker.document = {
      name: 'Étude & plans #2.pdf',
      mimeType: 'application/pdf',
      contents,
    };
    await pressButton('Attach a PDF');
    return app;
  }

  test('exports the logbook and shares it', async () => {
    const app = await openOwnDocuments();

    await pressButton(/Site logbook/);
    await pressButton('Create the PDF');
    expect(await readShownFile(app)).toMatch(/^%PDF-/);
    await pressButton('Share');

    await waitFor(() =>
      expect(app.services.share.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
    );
  });

  test('attaches a PDF and opens it', async () => {
    const app = await attachFile('%PDF-1.4\n%%EOF');

    fireEvent.press(await screen.findByText('Étude & plans #2'));

    expect(await readShownFile(app)).toBe('%PDF-1.4\n%%EOF');
  });

  test('is told why a file that is not a PDF is refused', async () => {
    await attachFile('plain text');

    expect(
      await screen.findByText('This file is not a PDF, or it is incomplete.'),
    ).toBeOnTheScreen();
  });
});
