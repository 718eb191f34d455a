import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/api/types';

export function buildStrikeSummary(overrides: Partial<Schemas['StrikeSummary']> = {}) {
  return {
    strikeCount: 3,
    groundStrikeCount: 3,
    simulatedCount: 0,
    nearestDistanceM: 1200,
    peakCurrentKA: -34,
    lastStrikeAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Schemas['Alert']> = {}): Schemas['Alert'] {
  return {
    id: randomUUID(),
    sequence: 1,
    siteId: randomUUID(),
    siteName: 'Corbas warehouse',
    userId: randomUUID(),
    kind: 'strike',
    eventId: randomUUID(),
    occurredAt: new Date().toISOString(),
    isSimulated: false,
    details: { strike: buildStrikeSummary() },
    createdAt: new Date().toISOString(),
    emailed: false,
    ...overrides,
  };
}

export function buildChannelSettings(
  overrides: Partial<Schemas['AlertChannelSettings']> = {},
): Schemas['AlertChannelSettings'] {
  return {
    channels: [{ kind: 'strike', isPushEnabled: true, isEmailEnabled: true }],
    isIncludedInPlan: true,
    deviceNames: ['Pixel 9'],
    ...overrides,
  };
}
