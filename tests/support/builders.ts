import { randomUUID } from 'node:crypto';

import type { Site, User } from '../../src/api/types';

/** A company admin on the `pro_team` plan. */
export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'claire@example.com',
    displayName: 'Claire Morel',
    role: 'company_admin',
    companyId: randomUUID(),
    companyName: 'Rhône Foudre',
    language: 'en',
    planId: 'pro_team',
    plan: {
      id: 'pro_team',
      maxSites: 500,
      maxUsers: 10,
      alerts: true,
      studies: true,
      reports: true,
      directoryListing: true,
    },
    remainingSiteCount: 499,
    isReadOnly: false,
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

/** A customer on the `free` plan. */
export function buildCustomer(overrides: Partial<User> = {}): User {
  return buildUser({
    email: 'helene@example.com',
    displayName: 'Hélène Garnier',
    role: 'customer',
    companyId: undefined,
    companyName: undefined,
    planId: 'free',
    plan: {
      id: 'free',
      maxSites: 1,
      maxUsers: 1,
      alerts: false,
      studies: false,
      reports: false,
      directoryListing: false,
    },
    remainingSiteCount: 1,
    ...overrides,
  });
}

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: randomUUID(),
    version: 1,
    name: 'Corbas warehouse',
    address: 'Rue du Mont-Blanc, Corbas',
    lat: 45.668,
    lng: 4.902,
    locationPrecision: 'exact',
    timeZone: 'Europe/Paris',
    alertRadiusKm: 5,
    status: 'ok',
    labels: [],
    role: 'admin',
    permissions: { canEdit: true, canWork: true, canManage: true },
    isReadOnly: false,
    monitoringState: 'live',
    installationCount: 0,
    openDefectCount: 0,
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
