import { screen, waitFor } from '@testing-library/react-native';
import { SiteTeamTab } from '../../../src/views/accounts/SiteTeamTab';
import { SiteTechniciansScreen } from '../../../src/views/accounts/team/SiteTechniciansScreen';
import { buildCustomer, buildPage, buildSite } from '../../support/builders';
import { renderScreen } from '../../support/render';
import { buildCompany, buildCompanyMember, buildSiteMember } from '../../support/accounts';
import { pressButton, pressByRole } from '../../support/interactions';

const customer = buildCustomer();
const company = buildCompany();
const viewer = buildSiteMember();
const sharedSite = buildSite({
  role: 'customer',
  ownerId: customer.id,
  companyId: company.id,
  companyName: company.name,
});

function renderTeam(site, otherSites = []) {
  return renderScreen(() => <SiteTeamTab siteId={site.id} />, {
    user: customer,
    sites: [site, ...otherSites],
    routes: {
      'GET /sites/{id}/members': buildPage([viewer]),
      'GET /companies/{id}': company,
      'GET /invitations': buildPage([]),
      'PUT /sites/{id}/company': undefined,
    },
  });
}

it('no longer lists a guest after their removal', async () => {
  const { server } = await renderTeam(sharedSite);
  await pressButton(/Marc Lefèvre/);
  await pressButton('Remove from this site');
  server.setRoutes({
    [`DELETE /sites/${sharedSite.id}/members/${viewer.userId}`]: () =>
      server.setRoutes({ 'GET /sites/{id}/members': buildPage([]) }),
  });

  await pressButton('Remove');

  await waitFor(() =>
    expect(screen.queryByText('Guests', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
});

it('offers no management to a viewer', async () => {
  const permissions = { canEdit: false, canWork: false, canManage: false };
  const { server } = await renderTeam({ ...sharedSite, role: 'viewer', permissions });

  await screen.findByText('Marc Lefèvre');

  expect(screen.queryAllByRole('button', { name: /Invite|Assign|End the appointment/ })).toEqual(
    [],
  );
  expect(server.getRequests('GET /invitations')).toEqual([]);
});

it('warns a customer on the free plan that ending the appointment stops push and e-mail', async () => {
  await renderTeam(sharedSite);

  await pressButton('End the appointment');

  expect(
    await screen.findByText(/count against your plan.*without push or e-mail/),
  ).toBeOnTheScreen();
});

it('appoints the company that manages another site of the customer', async () => {
  const site = buildSite({ role: 'customer', ownerId: customer.id });
  const { server } = await renderTeam(site, [sharedSite]);

  await pressButton(/Appoint Rhône Foudre/);
  await pressButton('Appoint');

  await waitFor(() =>
    expect(server.getRequests(`PUT /sites/${site.id}/company`)[0].body).toEqual({
      companyId: company.id,
    }),
  );
});

it('assigns a technician to the site with one press', async () => {
  const technician = buildCompanyMember();
  const route = `POST /company/members/${technician.id}/assignments`;
  const { server } = await renderScreen(SiteTechniciansScreen, {
    params: { siteId: sharedSite.id },
    routes: {
      'GET /company/members': { items: [technician] },
      'GET /sites/{id}/members': buildPage([]),
      [route]: undefined,
    },
  });

  await pressByRole('switch', 'Karim Benali');

  await waitFor(() =>
    expect(server.getRequests(route)[0].body).toEqual({
      addedSiteIds: [sharedSite.id],
      removedSiteIds: [],
    }),
  );
});
