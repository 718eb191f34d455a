import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/types';

export function buildCompany(overrides: Partial<Schemas['Company']> = {}): Schemas['Company'] {
  return {
    id: randomUUID(),
    version: 1,
    name: 'Rhône Foudre',
    listed: false,
    verified: false,
    ...overrides,
  };
}

export function buildCompanyMember(
  overrides: Partial<Schemas['CompanyMember']> = {},
): Schemas['CompanyMember'] {
  return {
    id: randomUUID(),
    displayName: 'Karim Benali',
    email: 'karim@example.com',
    role: 'technician',
    isReadOnly: false,
    joinedAt: '2026-03-02T09:00:00Z',
    ...overrides,
  };
}

export function buildSiteMember(
  overrides: Partial<Schemas['SiteMember']> = {},
): Schemas['SiteMember'] {
  return {
    userId: randomUUID(),
    displayName: 'Marc Lefèvre',
    role: 'viewer',
    isCompanyMember: false,
    ...overrides,
  };
}

export function buildInvitation(
  overrides: Partial<Schemas['Invitation']> = {},
): Schemas['Invitation'] {
  return {
    id: randomUUID(),
    kind: 'technician',
    email: 'noah@example.com',
    createdAt: '2026-03-02T09:00:00Z',
    expiresAt: '2026-03-09T09:00:00Z',
    isExpired: false,
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<Schemas['Order']> = {}): Schemas['Order'] {
  return {
    id: randomUUID(),
    number: 1042,
    planId: 'pro_team',
    state: 'pending',
    holderName: 'Rhône Foudre',
    createdAt: '2026-03-02T09:00:00Z',
    ...overrides,
  };
}
