import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/api/types';
import { buildPage } from './builders';
import type { Routes } from './fakeServer';

export const CONVERSATION_ID = randomUUID();
export const SENDER_ID = randomUUID();

export function buildMessage(
  sequence: number,
  overrides: Partial<Schemas['Message']> = {},
): Schemas['Message'] {
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION_ID,
    sequence,
    senderId: SENDER_ID,
    senderName: 'Julien Favre',
    state: 'visible',
    body: `Text ${sequence}`,
    photos: [],
    sentAt: '2026-05-14T10:00:00Z',
    ...overrides,
  };
}

export function buildConversation(
  overrides: Partial<Schemas['Conversation']> = {},
): Schemas['Conversation'] {
  return {
    id: CONVERSATION_ID,
    kind: 'direct',
    title: 'Julien Favre',
    memberIds: [SENDER_ID],
    unreadCount: 0,
    lastSequence: 1,
    readSequence: 1,
    othersReadSequence: 0,
    lastMessage: buildMessage(1),
    ...overrides,
  };
}

export function buildDirectoryEntry(
  overrides: Partial<Schemas['DirectoryEntry']> = {},
): Schemas['DirectoryEntry'] {
  return {
    id: randomUUID(),
    listingId: randomUUID(),
    name: 'Cimes Paratonnerres',
    country: 'FR',
    description: 'Rope access and repairs.',
    regions: ['Savoie'],
    skills: ['repair'],
    certifications: [],
    address: '',
    phone: '',
    email: '',
    website: '',
    hasLogo: false,
    verified: false,
    ...overrides,
  };
}

export function buildListing(overrides: Partial<Schemas['Listing']> = {}): Schemas['Listing'] {
  return {
    id: randomUUID(),
    state: 'pending',
    entry: buildDirectoryEntry(),
    registrationNumber: '',
    submittedAt: '2026-05-14T10:00:00Z',
    ...overrides,
  };
}

export const COUNTRY_ROUTES: Routes = {
  'GET /countries': {
    items: [
      { code: 'FR', name: 'France' },
      { code: 'ES', name: 'Spain' },
    ],
  },
};

/** The routes that an open thread reads. `messages` are newest first. */
export function buildThreadRoutes(
  conversation = buildConversation(),
  messages = [buildMessage(1)],
): Routes {
  return {
    'GET /conversations/{id}': conversation,
    'GET /conversations/{id}/messages': buildPage(messages),
    'GET /conversations/{id}/members': buildPage([]),
  };
}
