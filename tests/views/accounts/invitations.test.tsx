import { screen, waitFor } from '@testing-library/react-native';
import { AcceptInvitationScreen } from '../../../src/views/accounts/invitations/AcceptInvitationScreen';
import { InviteMemberScreen } from '../../../src/views/accounts/invitations/InviteMemberScreen';
import { PendingInvitations } from '../../../src/views/accounts/invitations/PendingInvitations';
import { ShareSiteScreen } from '../../../src/views/accounts/invitations/ShareSiteScreen';
import { buildPage, buildSite } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { renderScreen } from '../../support/render';
import { buildInvitation } from '../../support/accounts';
import { fillField, pressButton } from '../../support/interactions';

const invitation = buildInvitation({ isExpired: true });

it('opens Subscription with the reason when the plan has no free seat', async () => {
  const { navigations } = await renderScreen(InviteMemberScreen, {
    routes: {
      'POST /invitations': buildErrorResponse(403, 'plan_limit', 'The plan allows 1 user.'),
    },
  });

  await fillField('E-mail', 'noah@example.com');
  await pressButton('Send the invitation');

  await waitFor(() =>
    expect(navigations).toEqual([
      { name: 'Subscription', params: { reason: 'The plan allows 1 user.' } },
    ]),
  );
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('noah@example.com');
});

it('invites a customer at the address recorded on the site', async () => {
  const site = buildSite({ companyId: 'company', customerEmail: 'helene@example.com' });
  const { server, isScreenOpen } = await renderScreen(ShareSiteScreen, {
    params: { siteId: site.id, kind: 'site_customer' },
    sites: [site],
    routes: { 'POST /invitations': invitation },
  });

  await pressButton('Send the invitation');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(server.getRequests('POST /invitations')[0].body).toEqual({
    kind: 'site_customer',
    email: 'helene@example.com',
    language: 'en',
    siteId: site.id,
  });
});

it('offers only guest roles when the site has a customer and a company', async () => {
  const site = buildSite({ companyId: 'company', ownerId: 'customer' });

  await renderScreen(ShareSiteScreen, { params: { siteId: site.id }, sites: [site] });

  expect(await screen.findAllByRole('radio')).toEqual([
    screen.getByRole('radio', { name: 'Outside professional' }),
    screen.getByRole('radio', { name: 'Viewer' }),
  ]);
});

it('names the site that is being shared', async () => {
  const site = buildSite({ name: 'Feyzin water tower' });

  await renderScreen(ShareSiteScreen, { params: { siteId: site.id }, sites: [site] });

  expect(await screen.findByText('Feyzin water tower')).toBeVisible();
});

it.each([
  [
    /Send again/,
    `POST /invitations/${invitation.id}/resend`,
    'Invitation sent to noah@example.com',
  ],
  [/Cancel the invitation/, `DELETE /invitations/${invitation.id}`, 'Invitation cancelled'],
])('applies %s to an expired invitation', async (action, route, expectedMessage) => {
  await renderScreen(PendingInvitations, {
    routes: { 'GET /invitations': buildPage([invitation]), [route]: invitation },
  });

  await pressButton(/Expired/);
  await pressButton(action);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('opens the site after the user confirms the invitation of a link', async () => {
  const summary = {
    kind: 'site_viewer',
    inviterName: 'Claire Morel',
    targetName: 'Silo',
    siteId: 'silo',
  };
  const { server, navigations } = await renderScreen(AcceptInvitationScreen, {
    params: { code: '7K3M-Q9TD' },
    routes: { 'POST /invitations/preview': summary, 'POST /invitations/accept': summary },
  });

  await pressButton('Continue');
  await screen.findByText(/Invitation from Claire Morel/);
  expect(server.getRequests('POST /invitations/accept')).toEqual([]);
  await pressButton('Accept');

  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'SiteDetail', params: { siteId: 'silo' } }]),
  );
  expect(server.getRequests('POST /invitations/accept')[0].body).toEqual({ code: '7K3M-Q9TD' });
});

it('keeps a refused code and says why', async () => {
  const refusal = buildErrorResponse(422, 'code_expired', 'Refused', {
    code: 'This code has expired.',
  });
  await renderScreen(AcceptInvitationScreen, { routes: { 'POST /invitations/preview': refusal } });

  await fillField('Invitation code', '7K3M-Q9TD');
  await pressButton('Continue');

  expect(await screen.findByText('This code has expired.')).toBeVisible();
  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('7K3M-Q9TD');
});
