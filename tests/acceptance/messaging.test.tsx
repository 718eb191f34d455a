import { fireEvent, waitFor } from '@testing-library/react-native';

import { setUpServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';

const server = setUpServer();

async function createListedProfessional(companyName) {
  const professional = await server.createProfessional({ planId: 'pro_solo', companyName });
  await professional.api.put('/company', {
    body: { version: 1, name: companyName, country: 'FR' },
  });
  const { submitted } = await professional.api.put('/company/listing', {
    body: { description: 'Repairs.', regions: ['Savoie'], skills: ['repair'], certifications: [] },
  });
  const moderator = await server.createPlatformAdmin();
  await moderator.api.post('/admin/listings/{id}/review', {
    params: { path: { id: submitted.id } },
    body: { decision: 'approve' },
  });
  return professional;
}

async function press(app, name, role = 'button') {
  fireEvent.press(await app.view.findByRole(role, { name }));
}

async function sendMessage(app, text) {
  fireEvent.changeText(await app.view.findByLabelText('Your message'), text);
  await press(app, 'Send');
}

it('check 11: shows a customer’s message in a directory professional’s thread in real time', async () => {
  const professional = await renderApp(
    await server.createPhone(await createListedProfessional('Éclair Sûr')),
  );
  await press(professional, /Messages/, 'tab');
  await professional.view.findByText('No messages yet');
  const customer = await renderApp(await server.createPhone(await server.createCustomer()));
  await press(customer, 'More', 'tab');
  await press(customer, /Directory/);
  await press(customer, /Éclair Sûr/);
  await press(customer, 'Message');

  await sendMessage(customer, 'Do you work in Savoie?');
  await professional.view.findByLabelText(/1 unread message · Do you work in Savoie\?/);
  await professional.openLink(professional.services.push.notifications[0].link);
  await customer.view.findByText(/^Read/);
  await sendMessage(customer, 'It is for a barn.');

  expect(await professional.view.findByText('It is for a barn.')).toBeVisible();
});

it('leads a customer from a site to a quote request and the company’s appointment', async () => {
  const professional = await createListedProfessional('Cimes Paratonnerres');
  const account = await server.createCustomer();
  const site = await server.createSite(account);
  const app = await renderApp(await server.createPhone(account));
  await app.openLink(`fulmara://sites/${site.id}`);

  await press(app, /Find a professional/);
  await press(app, /Cimes Paratonnerres/);
  await press(app, 'Request quote');
  await press(app, /Work needed/);
  await press(app, 'Repair', 'radio');
  fireEvent.changeText(await app.view.findByLabelText('Details'), 'The conductor is cut.');
  await press(app, 'Add photo');
  await press(app, 'Take a photo');
  await app.view.findByLabelText('Remove photo 1');
  await press(app, 'Send request');
  await press(app, 'Appoint to this site');
  await press(app, 'Appoint');

  expect(await app.view.findByText('Company appointed')).toBeVisible();
  const { items } = await professional.api.get('/conversations');
  expect(items[0].lastMessage).toMatchObject({
    quoteRequest: { skill: 'repair', site: { name: site.name } },
    photos: [{}],
  });
});

it('holds each message once and in order on both phones after a reconnection', async () => {
  const professional = await createListedProfessional('Terra Douro');
  const customer = await server.createCustomer();
  const conversation = await customer.api.post('/conversations', {
    body: { memberIds: [professional.user.id] },
  });
  const phones = [await server.createPhone(customer), await server.createPhone(professional)];
  const [offline, online] = await Promise.all(
    phones.map(async (phone) => (await phone.startStores()).messaging),
  );
  const threads = [offline.getThread(conversation.id), online.getThread(conversation.id)];
  const getBodies = (thread) => thread.store.getState().history.messages.map(({ body }) => body);
  threads.forEach((thread) => thread.open());
  online.sendMessage(conversation, { body: 'Before', photos: [] });
  await waitFor(() => expect(getBodies(threads[0])).toEqual(['Before']));

  phones[0].setAirplaneMode(true);
  offline.sendMessage(conversation, { body: 'Queued', photos: [] });
  online.sendMessage(conversation, { body: 'Missed', photos: [] });
  await waitFor(() => expect(getBodies(threads[1])).toContain('Missed'));
  phones[0].setAirplaneMode(false);

  const expectedBodies = ['Before', 'Missed', 'Queued'];
  await waitFor(() => expect(threads.map(getBodies)).toEqual([expectedBodies, expectedBodies]));
});

it('takes a reported message to the back office', async () => {
  const professional = await createListedProfessional('Éclair Express');
  const customer = await server.createCustomer();
  const { id } = await customer.api.post('/conversations', {
    body: { companyId: professional.user.companyId },
  });
  await professional.api.post('/messages', {
    body: { conversationId: id, body: 'Wire the money today.' },
  });
  const app = await renderApp(await server.createPhone(customer));
  await app.openLink(`fulmara://conversations/${id}`);

  fireEvent(await app.view.findByText('Wire the money today.'), 'longPress');
  await press(app, 'Report message');
  await press(app, 'Fraud', 'radio');
  await press(app, 'Send to a moderator');

  await app.view.findByText('The message has been reported.');
  const { items } = await (await server.createPlatformAdmin()).api.get('/admin/message-reports');
  expect(items).toMatchObject([{ reason: 'fraud', senderName: professional.user.displayName }]);
});
