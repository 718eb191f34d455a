import { buildThreadRows } from '../../../src/utils/messaging/threadRows';
import { buildMessage } from '../../support/messaging';

function buildRowsAt(localTimes) {
  const messages = localTimes.map((time, index) =>
    buildMessage(index + 1, { sentAt: new Date(time).toISOString() }),
  );
  return buildThreadRows(messages, [], 'me');
}

it('starts a day at local midnight', () => {
  const rows = buildRowsAt(['2026-05-14T23:58', '2026-05-14T23:59', '2026-05-15T00:00']);

  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
});

it('ends a group after a pause of more than five minutes', () => {
  const rows = buildRowsAt(['2026-05-14T10:00', '2026-05-14T10:05', '2026-05-14T10:11']);

  expect(rows.map((row) => row.endsGroup)).toEqual([false, true, true]);
});

it('starts a group when the sender changes', () => {
  const rows = buildThreadRows(
    [buildMessage(1), buildMessage(2), buildMessage(3, { senderId: 'me' })],
    [],
    'me',
  );

  expect(rows.map((row) => row.startsGroup)).toEqual([true, false, true]);
});

it('lists a message once while it is both confirmed and unsent', () => {
  const message = buildMessage(1);

  expect(
    buildThreadRows([message], [{ id: message.id, createdAt: message.sentAt }], 'me'),
  ).toHaveLength(1);
});
