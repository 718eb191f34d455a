import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Modal } from 'react-native';

import { useOverlays } from '../../src/components';
import { renderComponent } from './renderComponent';

jest.useFakeTimers();

function OverlayCaller({ onMount }) {
  const overlays = useOverlays();
  useEffect(() => void onMount(overlays), [onMount, overlays]);
  return null;
}

function openOverlays(onMount) {
  renderComponent(<OverlayCaller onMount={onMount} />);
}

test.each([
  [true, 'Delete'],
  [false, 'Cancel'],
])('a confirmation resolves to %s after "%s"', async (expectedResult, name) => {
  const onResult = jest.fn();
  openOverlays(({ askConfirmation }) =>
    askConfirmation({ title: 'Delete the draft?', confirmLabel: 'Delete' }).then(onResult),
  );

  fireEvent.press(screen.getByRole('button', { name }));

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(expectedResult));
});

test('a second confirmation opens after the first is answered', async () => {
  openOverlays(({ askConfirmation }) => {
    askConfirmation({ title: 'First', confirmLabel: 'Continue' });
    askConfirmation({ title: 'Second', confirmLabel: 'Continue' });
  });

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('an action sheet runs the chosen action', async () => {
  const onPress = jest.fn();
  openOverlays(({ showActionSheet }) =>
    showActionSheet({ title: 'Photo', actions: [{ label: 'Take a photo', onPress }] }),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));

  await waitFor(() => expect(onPress).toHaveBeenCalledTimes(1));
});

test('an action waits until iOS has dismissed its sheet', async () => {
  const reportDismissal = jest.spyOn(Modal.prototype, 'componentDidUpdate').mockReturnValue();
  const onPress = jest.fn();
  openOverlays(({ showActionSheet }) =>
    showActionSheet({ title: 'Photo', actions: [{ label: 'Take a photo', onPress }] }),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));
  await waitFor(() => expect(screen.queryByText('Photo')).toBeNull());
  await act(async () => {});

  expect(onPress).not.toHaveBeenCalled();
  reportDismissal.mockRestore();
});

test('a toast replaces the previous one', () => {
  openOverlays(({ showToast }) => {
    showToast('Draft saved');
    showToast('Report saved');
  });

  expect(screen.getByText(/saved/)).toHaveTextContent('Report saved');
});
