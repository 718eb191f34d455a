import { createQueueStorage } from '../../../src/store/queue/queueStorage';
import { FakeStorageService } from '../../support/fakes/storage';

const buildMigration = (step) => (operations) =>
  operations.map((operation) => ({ ...operation, steps: [...operation.steps, step] }));
const migrations = [buildMigration('1 to 2'), buildMigration('2 to 3')];

function storeQueue(version) {
  const storage = new FakeStorageService();
  createQueueStorage(storage, 'user', migrations.slice(0, version - 1)).save([
    { id: 'first', steps: [] },
    { id: 'second', steps: [] },
  ]);
  return storage;
}

it.each([
  { version: 1, steps: ['1 to 2', '2 to 3'] },
  { version: 2, steps: ['2 to 3'] },
  { version: 3, steps: [] },
])('applies $steps to every operation of version $version', ({ version, steps }) => {
  const operations = createQueueStorage(storeQueue(version), 'user', migrations).load();

  expect(operations).toEqual([
    { id: 'first', steps },
    { id: 'second', steps },
  ]);
});

it('refuses a queue written by a later release', () => {
  expect(() => createQueueStorage(storeQueue(3), 'user', []).load()).toThrow('queue version 3');
});
