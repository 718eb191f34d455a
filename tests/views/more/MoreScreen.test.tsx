import { fireEvent, screen } from '@testing-library/react-native';

import { MoreScreen } from '../../../src/views/more/MoreScreen';
import { buildCustomer, buildUser } from '../../support/builders';
import { renderScreen } from '../../support/render';

it('opens the screen of a pressed entry', async () => {
  const { navigations } = await renderScreen(MoreScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Company' }));

  expect(navigations).toEqual([{ name: 'Company' }]);
});

it.each([
  ['Company', 'customer'],
  ['Back office', 'customer'],
  ['Back office', 'company_admin'],
])('hides %s from a %s', async (name, role) => {
  await renderScreen(MoreScreen, { user: buildUser({ role }) });

  expect(screen.queryByRole('button', { name })).toBeNull();
});

it('shows Back office to a platform admin', async () => {
  await renderScreen(MoreScreen, { user: buildUser({ role: 'platform_admin' }) });

  expect(screen.getByRole('button', { name: 'Back office' })).toBeVisible();
});

it('shows Reports on a plan that lacks them', async () => {
  await renderScreen(MoreScreen, { user: buildCustomer() });

  expect(screen.getByRole('button', { name: 'Reports' })).toBeVisible();
});
