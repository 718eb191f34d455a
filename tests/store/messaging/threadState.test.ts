import {
  addMessage,
  addNewestPage,
  hasGap,
  selectNewer,
} from '../../../src/store/messaging/threadState';
import { buildPage } from '../../support/builders';
import { buildConversation, buildMessage } from '../../support/messaging';

const buildMessagePage = (sequences, cursor = null) =>
  buildPage(
    sequences.map((sequence) => buildMessage(sequence)),
    cursor,
  );
const loadHistory = (sequences, cursor = null) =>
  addNewestPage({ messages: [] }, buildMessagePage(sequences, cursor));
const getSequences = ({ messages }) => messages.map(({ sequence }) => sequence);

it('holds a message once when it arrives twice', () => {
  expect(getSequences(addMessage(loadHistory([1]), buildMessage(1)))).toEqual([1]);
});

it('has a gap when a message skips a sequence number', () => {
  expect(hasGap(addMessage(loadHistory([1]), buildMessage(3)))).toBe(true);
});

it('closes the gap when the skipped message arrives late', () => {
  const history = addMessage(addMessage(loadHistory([1]), buildMessage(3)), buildMessage(2));

  expect(getSequences(history)).toEqual([1, 2, 3]);
  expect(hasGap(history)).toBe(false);
});

it('keeps older messages and their cursor when the newest page joins them', () => {
  const history = addNewestPage(
    loadHistory([3, 2], 'before-2'),
    buildMessagePage([5, 4], 'before-4'),
  );

  expect(getSequences(history)).toEqual([2, 3, 4, 5]);
  expect(history.olderCursor).toBe('before-2');
});

it('drops the latest messages once deleted, but not one that arrived during the request', () => {
  const history = addMessage(loadHistory([3, 2, 1]), buildMessage(4));

  expect(getSequences(addNewestPage(history, buildMessagePage([1]), 3))).toEqual([1, 4]);
});

it('drops older messages when the newest page does not reach them', () => {
  const history = addNewestPage(loadHistory([2, 1]), buildMessagePage([9, 8], 'before-8'));

  expect(getSequences(history)).toEqual([8, 9]);
  expect(history.olderCursor).toBe('before-8');
});

it('keeps a live message that is newer than the page', () => {
  const history = addNewestPage(
    addMessage({ messages: [] }, buildMessage(3)),
    buildMessagePage([2, 1]),
  );

  expect(getSequences(history)).toEqual([1, 2, 3]);
});

it('drops a message that the server no longer has', () => {
  expect(getSequences(addNewestPage(loadHistory([3, 2, 1]), buildMessagePage([3, 1])))).toEqual([
    1, 3,
  ]);
});

it('ignores a conversation that predates the reading of the held one', () => {
  const held = buildConversation({ readSequence: 1, unreadCount: 0 });

  expect(selectNewer(held, buildConversation({ readSequence: 0, unreadCount: 1 }))).toEqual(held);
});

it('keeps a read receipt when an earlier event arrives after it', () => {
  const held = buildConversation({ othersReadSequence: 1 });

  expect(selectNewer(held, buildConversation()).othersReadSequence).toBe(1);
});
