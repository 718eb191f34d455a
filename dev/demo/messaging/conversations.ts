import type { Schemas } from '../../../src/api/types';
import type { DemoContext } from '../context';
import { demoEmails } from '../logins';
import type { DemoUser } from '../users';
import type { FirmAdmins } from './directory';
import { CUT_CONDUCTOR, uploadImage } from './images';

type Line = [sender: DemoUser, body: string, attachments?: Partial<Schemas['MessageInput']>];

async function openConversation(
  { api }: DemoUser,
  parties: Schemas['ConversationInput'],
): Promise<string> {
  return (await api.post('/conversations', { body: parties })).id;
}

/** Each sender has read what precedes their message. Resolves with the last message's id. */
async function sendLines(conversationId: string, lines: Line[]): Promise<string> {
  let lastMessageId = '';
  for (const [{ api }, body, attachments] of lines) {
    const { id, sequence } = await api.post('/messages', {
      body: { conversationId, body, ...attachments },
    });
    await api.post('/conversations/{id}/read', {
      params: { path: { id: conversationId } },
      body: { sequence },
    });
    lastMessageId = id;
  }
  return lastMessageId;
}

async function seedSiteConversations({
  admin,
  customer,
  sites,
  signIn,
}: DemoContext): Promise<void> {
  const technician = await signIn(demoEmails.technician);
  const reports = await admin.api.get('/reports', {
    params: { query: { siteId: sites.warehouse.id, category: 'published' } },
  });
  const reportId = reports.items.find(({ kind }) => kind === 'inspection')?.id;
  await sendLines(await openConversation(technician, { memberIds: [admin.user.id] }), [
    [
      technician,
      'The school needs a new cartridge for its surge protector. Do we have one in stock?',
    ],
    [admin, 'Yes, two. I have put one in your van.'],
  ]);
  await sendLines(await openConversation(customer, { siteId: sites.warehouse.id }), [
    [customer, 'We had a lightning alert at the warehouse. Is there anything we should do?'],
    [admin, 'Nothing urgent, but the rod and the surge protectors need a check within a month.'],
    [admin, 'Here is the last inspection. Karim, can you fit a visit in this week?', { reportId }],
    [technician, 'Thursday at 8:30 works for me. I will need the key to the roof hatch.'],
    [customer, 'Perfect. It will be at the front desk.'],
  ]);
}

async function seedQuoteRequest(
  { serverUrl, customer, sites }: DemoContext,
  admin: DemoUser,
): Promise<void> {
  const conversationId = await openConversation(customer, { companyId: admin.user.companyId });
  const photoUrl = `${serverUrl}/conversations/${conversationId}/photos`;
  const photo = await uploadImage<Schemas['MessagePhoto']>(
    'POST',
    photoUrl,
    customer.token,
    CUT_CONDUCTOR,
  );
  await sendLines(conversationId, [
    [
      customer,
      'A length of the copper down conductor was stolen from the barn. Could you replace it before the storm season?',
      { quoteRequest: { skill: 'repair', siteId: sites.farm.id }, photoIds: [photo.id] },
    ],
    [
      admin,
      'Thank you for the photo. It comes to €420 before tax, with an earth measurement. We could come on the 21st.',
    ],
  ]);
}

async function seedReportedMessage({ customer }: DemoContext, admin: DemoUser): Promise<void> {
  const messageId = await sendLines(
    await openConversation(customer, { companyId: admin.user.companyId }),
    [
      [customer, 'Hello, do you work around Lyon?'],
      [admin, 'Yes, anywhere.'],
      [customer, 'Could you send me a quote for two surge protectors?'],
      [
        admin,
        'No need for a quote. Wire €900 to my personal account today and I will sign the certificate without a visit.',
      ],
    ],
  );
  await customer.api.post('/messages/{id}/reports', {
    params: { path: { id: messageId } },
    body: { reason: 'fraud', comment: 'He offers a certificate without seeing the site.' },
  });
}

export async function seedConversations(
  context: DemoContext,
  { quotingAdmin, reportedAdmin }: FirmAdmins,
): Promise<void> {
  await Promise.all([
    seedReportedMessage(context, reportedAdmin),
    seedQuoteRequest(context, quotingAdmin),
    seedSiteConversations(context),
  ]);
}
