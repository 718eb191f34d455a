import { installFakeClock } from '../../support/async';
import { FakeServer } from '../../support/fakeServer';
import { runFaultSequence } from '../../support/sync/faultSequence';
import { createModelRoutes } from '../../support/sync/modelServer';

const sequenceCount = Number(process.env.SYNC_SEQUENCE_COUNT ?? 50);
const seeds = Array.from({ length: sequenceCount }, (_, index) => index);

// No timer fires, so the seed alone decides the order of events.
beforeAll(installFakeClock);
afterEach(() => {
  jest.clearAllTimers();
  // The AppState mock's recorded calls would keep every sequence's stores in memory.
  jest.clearAllMocks();
});

it.each(seeds)('stores each record exactly once with seed %i', async (seed) => {
  const { fetch, user } = new FakeServer({ routes: createModelRoutes() });

  const { actual, expected } = await runFaultSequence(seed, {
    fetch,
    session: { token: 'token', user },
  });

  expect(actual).toMatchObject(expected);
});
