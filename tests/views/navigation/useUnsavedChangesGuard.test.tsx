import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import { useUnsavedChangesGuard } from '../../../src/views/navigation/useUnsavedChangesGuard';
import { renderScreenHook } from '../../support/render';

const renderChangedForm = () => renderScreenHook(() => useUnsavedChangesGuard(true));

it('stays on a changed form when the user keeps editing', async () => {
  const { goBack, isScreenOpen } = await renderChangedForm();

  goBack();
  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));
  await waitForElementToBeRemoved(() => screen.queryByText('Discard your changes?'));

  expect(isScreenOpen()).toBe(true);
});

it('leaves a changed form when the user discards it', async () => {
  const { goBack, isScreenOpen } = await renderChangedForm();

  goBack();
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(isScreenOpen()).toBe(false));
});

it('leaves without asking after a save', async () => {
  const { result, goBack, isScreenOpen } = await renderChangedForm();

  result.current();
  goBack();

  expect(isScreenOpen()).toBe(false);
});
