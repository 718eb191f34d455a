import { act, screen, waitFor } from '@testing-library/react-native';

import { PhotoStrip } from '../../../src/views/photos/PhotoStrip';
import { usePhotoPicker } from '../../../src/views/photos/usePhotoPicker';
import { pressButton } from '../../support/interactions';
import { renderScreen, renderScreenHook } from '../../support/render';

describe('PhotoStrip', () => {
  const photos = [
    { id: 'first', caption: 'Mast' },
    { id: 'second', caption: 'North pit' },
  ];
  const renderStrip = (routes) => renderScreen(() => <PhotoStrip photos={photos} />, { routes });

  test('downloads the full image of the photo that the viewer moves to', async () => {
    const { server } = await renderStrip({ 'GET /photos/{id}': () => new Response('jpeg') });

    await pressButton(/Mast/);
    await pressButton('Next photo');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.getRequests('GET /photos/second').map(({ query }) => query.size)).toContain(
        'full',
      ),
    );
  });

  test('explains a photo that the server does not have yet', async () => {
    await renderStrip({});

    await pressButton(/Mast/);

    expect(await screen.findByText(/not available yet/)).toBeOnTheScreen();
  });
});

describe('usePhotoPicker', () => {
  test('offers the settings after a refused permission', async () => {
    const { result, services } = await renderScreenHook(() => usePhotoPicker(jest.fn()));
    services.photos.status = 'refused';

    act(() => result.current(1));
    await pressButton('Take a photo');
    await pressButton('Open settings');

    await waitFor(() => expect(services.device.openSettings).toHaveBeenCalled());
  });
});
