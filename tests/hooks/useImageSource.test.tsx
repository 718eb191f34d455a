import { screen, waitFor } from '@testing-library/react-native';

import { useImageSource } from '../../src/hooks/useImageSource';
import { renderScreenHook } from '../support/render';

async function renderLoadedImage(options) {
  const view = await renderScreenHook(() => useImageSource('/photos/1?size=thumbnail'), {
    routes: { 'GET /photos/1': new Response('jpeg') },
    ...options,
  });
  await waitFor(() => expect(view.result.current.source).toBeDefined());
  return view;
}

it('downloads the image with the session token', async () => {
  const { server } = await renderLoadedImage();

  expect(server.getRequests('GET /photos/1')[0].headers.get('Authorization')).toBe(
    'Bearer test-token',
  );
});

it('reuses the downloaded file after a restart', async () => {
  const first = await renderLoadedImage();
  screen.unmount();

  const { server } = await renderLoadedImage({ services: first.services, user: first.server.user });

  expect(server.getRequests('GET /photos/1')).toEqual([]);
});
