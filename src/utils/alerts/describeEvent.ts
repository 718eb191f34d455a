import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/types';
import type { Formatter } from '../formatter';
import { joinDetails } from '../text';

export interface EventDescription {
  title: string;
  detail: string;
}

type StrikeFigures = Pick<
  Schemas['StrikeSummary'],
  'strikeCount' | 'groundStrikeCount' | 'nearestDistanceM' | 'peakCurrentKA'
> & { simulatedCount?: number };

/** A flash that a satellite saw may not have reached the ground, so it is not called a strike. */
export function describeStrikes(
  figures: StrikeFigures,
  t: TFunction,
  format: Formatter,
): EventDescription {
  const { strikeCount: count, groundStrikeCount, peakCurrentKA, simulatedCount = 0 } = figures;
  const isPartial = (partCount: number): boolean => partCount > 0 && partCount < count;
  return {
    title: t(groundStrikeCount === count ? 'alerts.strikes.count' : 'alerts.strikes.flashCount', {
      count,
    }),
    detail: joinDetails([
      groundStrikeCount === 0 && t('alerts.strikes.activity'),
      t('alerts.strikes.nearest', { distance: format.formatDistance(figures.nearestDistanceM) }),
      peakCurrentKA !== undefined &&
        t('alerts.strikes.peak', { current: format.formatQuantity(peakCurrentKA, 'kA', 0) }),
      isPartial(groundStrikeCount) && t('alerts.strikes.toGround', { value: groundStrikeCount }),
      isPartial(simulatedCount) && t('alerts.strikes.simulatedCount', { count: simulatedCount }),
    ]),
  };
}

function describeStorm(
  { hazards, isForecast, startsAt, gustKmh }: Schemas['StormDetails'],
  t: TFunction,
  format: Formatter,
): EventDescription {
  return {
    title: joinDetails(hazards.map((hazard) => t(`alerts.storm.hazards.${hazard}`))),
    detail: joinDetails([
      t(isForecast ? 'alerts.storm.forecast' : 'alerts.storm.observed', {
        time: format.formatShortDateTime(startsAt),
      }),
      gustKmh !== undefined &&
        t('alerts.storm.gusts', { speed: format.formatQuantity(gustKmh, 'km/h', 0) }),
    ]),
  };
}

export function describeEvent(
  { strike, storm, sensorFault, counterIncrease, due }: Schemas['SiteEventDetails'],
  t: TFunction,
  format: Formatter,
): EventDescription {
  if (strike) {
    return describeStrikes(strike, t, format);
  }
  if (storm) {
    return describeStorm(storm, t, format);
  }
  if (sensorFault) {
    const { reason, installationName, earthOhm } = sensorFault;
    return {
      title: t(`alerts.sensor.faults.${reason}`),
      detail: joinDetails([
        installationName,
        earthOhm !== undefined && format.formatQuantity(earthOhm, 'Ω'),
      ]),
    };
  }
  if (counterIncrease) {
    const { increase, installationName, counterReading } = counterIncrease;
    return {
      title: t('alerts.sensor.counterIncrease', { increase }),
      detail: joinDetails([
        installationName,
        t('alerts.sensor.counterReading', { counterReading }),
      ]),
    };
  }
  if (due) {
    return {
      title: t(due.isLate ? 'alerts.due.late' : 'alerts.due.upcoming'),
      detail: t('alerts.due.date', { date: format.formatDate(due.dueOn) }),
    };
  }
  // The server can be newer than the installed app.
  return { title: t('alerts.unknownEvent'), detail: '' };
}
