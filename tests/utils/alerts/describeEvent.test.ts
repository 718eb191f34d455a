import type { Schemas } from '../../../src/api/types';
import { createI18n } from '../../../src/locales/createI18n';
import { describeEvent } from '../../../src/utils/alerts/describeEvent';
import { getFormatter } from '../../../src/utils/formatter';
import { buildStrikeSummary } from '../../support/alerts';

const installation = { installationId: '1', installationName: 'North rod' };
const strike = buildStrikeSummary({ peakCurrentKA: undefined });

it.each<[string, Schemas['SiteEventDetails']]>([
  ['3 strikes / Nearest 1.2 km', { strike }],
  ['3 strikes / Nearest 1.2 km · 1 simulated', { strike: { ...strike, simulatedCount: 1 } }],
  ['3 flashes / Nearest 1.2 km · 1 to ground', { strike: { ...strike, groundStrikeCount: 1 } }],
  [
    '3 flashes / Lightning activity nearby · Nearest 1.2 km',
    { strike: { ...strike, groundStrikeCount: 0 } },
  ],
  [
    'Hail · Strong wind / Forecast start: 3 Jul 2020, 16:00 · gusts up to 104 km/h',
    {
      storm: {
        hazards: ['hail', 'wind'],
        isForecast: true,
        startsAt: '2020-07-03T16:00',
        gustKmh: 104.4,
      },
    },
  ],
  [
    'Earth resistance above the limit / North rod · 12.8 Ω',
    { sensorFault: { ...installation, reason: 'earth_resistance', earthOhm: 12.8 } },
  ],
  [
    'Strike counter +2 / North rod · Reading 6',
    { counterIncrease: { ...installation, increase: 2, counterReading: 6 } },
  ],
  ['Inspection overdue / Due by 8 Feb 2027', { due: { dueOn: '2027-02-08', isLate: true } }],
])('writes "%s"', (expectedText, details) => {
  const { title, detail } = describeEvent(details, createI18n('en').t, getFormatter('en'));

  expect(`${title} / ${detail}`.replace(/\s/g, ' ')).toBe(expectedText);
});
