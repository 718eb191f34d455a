import { summarizeMonitoring } from '../../../src/utils/sites/monitoringSummary';
import { buildSite } from '../../support/builders';

test.each([
  [undefined, []],
  ['live', ['live', 'live']],
  ['partial', ['live', 'unavailable']],
  ['unavailable', ['unavailable', 'unavailable']],
  ['stale', ['live', 'stale', 'unavailable']],
])('the state is %s for sites that are %j', (expectedState, states) => {
  const sites = states.map((monitoringState) => buildSite({ monitoringState }));

  expect(summarizeMonitoring(sites)?.state).toBe(expectedState);
});

test('reports the oldest interruption', () => {
  const sites = ['2027-01-08T10:00:00Z', '2027-01-08T09:00:00Z'].map((monitoringStaleSince) =>
    buildSite({ monitoringState: 'stale', monitoringStaleSince }),
  );

  expect(summarizeMonitoring(sites).staleSince).toBe(Date.parse('2027-01-08T09:00:00Z'));
});
