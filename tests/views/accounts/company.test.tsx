import { screen, waitFor } from '@testing-library/react-native';
import { AssignedSitesScreen } from '../../../src/views/accounts/company/AssignedSitesScreen';
import { CompanyEditorScreen } from '../../../src/views/accounts/company/CompanyEditorScreen';
import { CompanyMemberScreen } from '../../../src/views/accounts/company/CompanyMemberScreen';
import { CompanyScreen } from '../../../src/views/accounts/company/CompanyScreen';
import { RemoveMemberScreen } from '../../../src/views/accounts/company/RemoveMemberScreen';
import { buildPage, buildSite, buildUser } from '../../support/builders';
import { renderScreen } from '../../support/render';
import { buildCompany, buildCompanyMember } from '../../support/accounts';
import { fillField, pressButton, pressByRole } from '../../support/interactions';

const user = buildUser();
const company = buildCompany({ id: user.companyId });
const admin = buildCompanyMember({
  id: user.id,
  displayName: user.displayName,
  role: 'company_admin',
});
const technician = buildCompanyMember({ isReadOnly: true });
const memberPath = `/company/members/${technician.id}`;

function renderCompanyScreen(Component, { routes = {}, ...options } = {}) {
  return renderScreen(Component, {
    user,
    params: { companyId: company.id, memberId: technician.id },
    routes: {
      'GET /companies/{id}': company,
      'GET /company/members': { items: [admin, technician] },
      'GET /invitations': buildPage([]),
      ...routes,
    },
    ...options,
  });
}

it('marks a member beyond the plan’s seats as read-only', async () => {
  await renderCompanyScreen(CompanyScreen);

  expect(await screen.findByRole('button', { name: /Karim Benali/ })).toHaveTextContent(
    /Read-only/,
  );
});

it.each([
  ['the last admin', user, 'Delete the company'],
  ['a technician', { ...user, id: technician.id, role: 'technician' }, 'Leave the company'],
])('offers %s one way out of the company', async (_description, member, expectedLabel) => {
  await renderCompanyScreen(CompanyScreen, { user: member });

  expect(await screen.findByRole('button', { name: /the company$/ })).toHaveTextContent(
    expectedLabel,
  );
});

it('creates a company for a professional who has none', async () => {
  const { server, isScreenOpen } = await renderCompanyScreen(CompanyEditorScreen, {
    params: undefined,
    routes: { 'POST /company': company },
  });

  await fillField('Company name', 'Benali Foudre');
  await pressButton('Save');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(server.getRequests('POST /company')[0].body).toEqual({ name: 'Benali Foudre' });
});

it('keeps both the typed text and another admin’s concurrent change', async () => {
  const { server, emitEvent } = await renderCompanyScreen(CompanyEditorScreen, {
    routes: { 'PUT /company': company },
  });
  await fillField('Phone', '0465712040');
  server.setRoutes({ 'GET /companies/{id}': { ...company, version: 2, address: 'Lyon' } });
  await emitEvent('user:changed', { id: user.id });
  await screen.findByDisplayValue('Lyon');

  await pressButton('Save');

  await waitFor(() =>
    expect(server.getRequests('PUT /company')[0].body).toEqual({
      version: 2,
      name: company.name,
      address: 'Lyon',
      phone: '0465712040',
    }),
  );
});

it('offers to remove the logo once it is uploaded', async () => {
  await renderCompanyScreen(CompanyEditorScreen, {
    routes: { 'PUT /company/logo': { ...company, logoId: 'logo' } },
  });

  await pressButton('Add a logo');
  await pressButton(/Choose from/);

  expect(await screen.findByRole('button', { name: 'Remove logo' })).toBeVisible();
});

it('hands the company over after a confirmation', async () => {
  const { isScreenOpen } = await renderCompanyScreen(CompanyMemberScreen, {
    routes: { [`POST ${memberPath}/handover`]: undefined },
  });

  await pressButton(/Hand over my admin role/);
  await pressButton('Hand over');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
});

it('removes a member and names the chosen successor', async () => {
  const { server } = await renderCompanyScreen(RemoveMemberScreen, {
    routes: { [`DELETE ${memberPath}`]: undefined },
  });

  await pressByRole('radio', 'Claire Morel');
  await pressButton('Remove Karim Benali');

  await screen.findByText('Karim Benali is no longer a member');
  expect(server.getRequests(`DELETE ${memberPath}`)[0].query).toEqual({ successorId: admin.id });
});

it('assigns every site that a search finds, and sends only the changes', async () => {
  const sites = ['Lyon school', 'Lyon clinic', 'Vienne silo', 'Givors church'].map((name) =>
    buildSite({ name, companyId: company.id }),
  );
  const [school, clinic, silo] = sites;
  const { server, isScreenOpen } = await renderCompanyScreen(AssignedSitesScreen, {
    sites: [...sites, buildSite({ name: 'Lyon site of another company' })],
    routes: {
      [`GET ${memberPath}/assignments`]: buildPage([{ id: school.id }, { id: silo.id }]),
      [`POST ${memberPath}/assignments`]: undefined,
    },
  });

  await pressByRole('checkbox', 'Vienne silo');
  await fillField('Search', 'lyon');
  await pressButton('Select all');
  await pressButton('Save');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(server.getRequests(`POST ${memberPath}/assignments`)[0].body).toEqual({
    addedSiteIds: [clinic.id],
    removedSiteIds: [silo.id],
  });
});
