import { act, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { usePagedQuery } from '../../src/hooks/usePagedQuery';
import { useQuery } from '../../src/hooks/useQuery';
import { createDeferred } from '../support/async';
import { buildPage } from '../support/builders';
import { renderScreenHook } from '../support/render';

describe('useQuery', () => {
  async function renderLoadedQuery(options = {}) {
    const view = await renderScreenHook(
      function useTestQuery() {
        const [key, setKey] = useState(['health']);
        return { setKey, ...useQuery({ key, fetch: (api) => api.get('/health'), ...options }) };
      },
      { routes: { 'GET /health': { status: 'old' } } },
    );
    await waitFor(() => expect(view.result.current.data).toEqual({ status: 'old' }));
    view.server.setRoutes({ 'GET /health': { status: 'new' } });
    return view;
  }

  it.each([
    ['a listed event', { events: ['alert:new'] }, ({ emitEvent }) => emitEvent('alert:new')],
    [
      'a change of its site',
      { siteId: 'site' },
      ({ emitEvent }) => emitEvent('site:changed', { id: 'site' }),
    ],
    ['a socket reconnection', {}, ({ emitEvent }) => emitEvent('connect')],
    ['an invalidation', {}, ({ stores }) => act(() => stores.queries.invalidate(['health']))],
  ])('refreshes after %s', async (_trigger, options, triggerRefresh) => {
    const view = await renderLoadedQuery(options);

    triggerRefresh(view);

    await waitFor(() => expect(view.result.current.data).toEqual({ status: 'new' }));
  });

  it('keeps its data and their time when offline', async () => {
    const { result, setAirplaneMode } = await renderLoadedQuery();
    const { data, updatedAt } = result.current;

    setAirplaneMode(true);
    await act(() => result.current.refresh());

    expect(result.current).toMatchObject({ data, updatedAt, isOffline: true });
  });

  it.each([
    { keepsPreviousData: false, expectedData: undefined },
    { keepsPreviousData: true, expectedData: { status: 'old' } },
  ])(
    'shows $expectedData while a new key loads when keepsPreviousData is $keepsPreviousData',
    async ({ keepsPreviousData, expectedData }) => {
      const { result, server } = await renderLoadedQuery({ keepsPreviousData });
      server.setRoutes({ 'GET /health': () => reply.promise });
      const reply = createDeferred();

      act(() => result.current.setKey(['other']));
      expect(result.current.data).toEqual(expectedData);
      reply.resolve({ status: 'new' });

      await waitFor(() => expect(result.current.data).toEqual({ status: 'new' }));
    },
  );
});

describe('usePagedQuery', () => {
  const buildRoutes = (firstItems, secondItems) => ({
    'GET /studies': ({ query }) =>
      query.cursor ? buildPage(secondItems) : buildPage(firstItems, 'next'),
  });

  async function renderTwoPages() {
    const fetchPage = (api, cursor) => api.get('/studies', { params: { query: { cursor } } });
    const view = await renderScreenHook(() => usePagedQuery({ key: ['studies'], fetchPage }), {
      routes: buildRoutes([1, 2], [3]),
    });
    await waitFor(() => expect(view.result.current.hasMore).toBe(true));
    await act(() => view.result.current.loadMore());
    return view;
  }

  it('appends the next page', async () => {
    const { result } = await renderTwoPages();

    expect(result.current).toMatchObject({ data: [1, 2, 3], hasMore: false });
  });

  it('reloads every opened page on refresh', async () => {
    const { result, server } = await renderTwoPages();
    server.setRoutes(buildRoutes([0, 1], [2, 3]));

    await act(() => result.current.refresh());

    expect(result.current.data).toEqual([0, 1, 2, 3]);
  });
});
