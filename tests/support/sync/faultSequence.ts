import { createHash, randomUUID } from 'node:crypto';

import { fetchAllPages } from '../../../src/api/pages';
import type { Transport } from '../../../src/api/transport';
import type { Schemas } from '../../../src/api/types';
import { listReadyOperations } from '../../../src/store/queue/operations';
import { flushPromises } from '../async';
import { createTestServices } from '../fakes';
import { TestPhone } from '../testPhone';
import { type Fault, FaultyNetwork } from './faultyNetwork';
import { buildInspectionInput, buildInstallationInput, queuePhoto, siteInput } from './inputs';

const STEP_COUNT = 40;
// A repeated entry is chosen more often.
const FAULTS: Fault[] = [
  'none',
  'none',
  'none',
  'none',
  'lostResponse',
  'lostResponse',
  'lostRequest',
  'duplicate',
  'serverError',
  'unauthorized',
];
const STEPS = [
  'addSite',
  'addInstallation',
  'addInspection',
  'editRecord',
  'editRecord',
  'editDraft',
  'editDraft',
  'addPhoto',
  'finishInspection',
  'restartApp',
  'requestSync',
  'requestSync',
  'releaseWrite',
  'releaseWrite',
  'releaseWrite',
  'releaseWrite',
  'releaseWrite',
  'releaseWrite',
  'releaseWrite',
  'releaseWrite',
] as const;

interface Backend {
  serverUrl?: string;
  fetch: Transport['fetch'];
  session: Schemas['Session'];
}

/** One user's random edits on a faulty network, with a model of what they expect to have saved. */
class FaultSequence {
  private readonly network: FaultyNetwork;
  private readonly phone: TestPhone;
  private readonly records = [];
  /** By record id: the record from which its open form was filled. */
  private readonly openForms = new Map();
  private session;
  private drawCount = 0;

  constructor(
    private readonly seed: number,
    private readonly backend: Backend,
  ) {
    this.network = new FaultyNetwork(backend.fetch);
    this.phone = new TestPhone(createTestServices({ serverUrl: backend.serverUrl }), this.network);
    this.phone.services.files.sendRequest = (url, options) =>
      this.network.fetch(new Request(url, options));
  }

  private get stores() {
    return this.session.store.getState().userStores;
  }

  private drawIndex(length: number) {
    return (
      createHash('sha256').update(`${this.seed}/${this.drawCount++}`).digest().readUInt32BE() %
      length
    );
  }

  private drawItem(items) {
    return items[this.drawIndex(items.length)];
  }

  private drawRecord(kind?: string) {
    const editableRecords = this.records.filter(({ input }) => input.state !== 'final');
    return this.drawItem(editableRecords.filter((record) => !kind || record.kind === kind));
  }

  private saveRecord(record, changes) {
    const { kind, recordId } = record;
    const visibleRecord = this.stores.records[kind].visible.getState().get(recordId);
    if (record.saveCount > 0) {
      expect(visibleRecord).toMatchObject(record.input);
    }
    if (!this.openForms.has(recordId) || this.drawIndex(3) === 0) {
      this.openForms.set(recordId, visibleRecord);
    }
    record.input = { ...record.input, ...changes };
    record.saveCount++;
    const edit = { kind, recordId, input: record.input, baseRecord: this.openForms.get(recordId) };
    if (record.input.state === 'draft') {
      this.stores.queue.autosave(edit);
    } else {
      this.stores.queue.save(edit).catch((error) => (record.input.unexpectedError = error.code));
    }
  }

  private addRecord(kind, input) {
    const record = { kind, recordId: randomUUID(), input, saveCount: 0 };
    this.records.push(record);
    this.saveRecord(record, {});
    return record;
  }

  addSite() {
    return this.addRecord('site', siteInput);
  }

  addInstallation() {
    const site = this.drawRecord('site') ?? this.addSite();
    return this.addRecord('installation', buildInstallationInput(site.recordId));
  }

  addInspection() {
    const installation = this.drawRecord('installation') ?? this.addInstallation();
    const items = [{ key: 'rod_head', verdict: 'ok' }];
    const defects = [{ text: randomUUID(), severity: 'low' }];
    const input = buildInspectionInput(installation.recordId, { items, defects });
    return Object.assign(this.addRecord('inspection', input), {
      siteId: installation.input.siteId,
    });
  }

  private drawDraft() {
    return this.drawRecord('inspection') ?? this.addInspection();
  }

  editRecord(record = this.drawRecord() ?? this.addSite()) {
    this.saveRecord(record, {
      [record.kind === 'site' ? 'name' : 'note']: `Edit ${this.drawCount}`,
    });
  }

  editDraft() {
    this.editRecord(this.drawDraft());
  }

  async addPhoto() {
    const draft = this.drawDraft();
    const { id } = await queuePhoto(this.stores, {
      siteId: draft.siteId,
      parentId: draft.recordId,
    });
    const [item] = draft.input.items;
    this.saveRecord(draft, { items: [{ ...item, photos: [...(item.photos ?? []), { id }] }] });
  }

  finishInspection() {
    this.saveRecord(this.drawDraft(), { state: 'final' });
  }

  /** The held writes of the killed app can still reach the server later. */
  async restartApp() {
    this.openForms.clear();
    ({ session: this.session } = await this.phone.startStores());
  }

  requestSync() {
    void this.stores.queue.drain();
  }

  async releaseWrite(fault = this.drawItem(FAULTS)) {
    if (this.network.heldWrites.length > 0) {
      await this.network.releaseWrite(this.drawIndex(this.network.heldWrites.length), fault);
    }
    await flushPromises();
    if (!this.stores) {
      this.openForms.clear();
      await this.session.start(this.backend.session);
      // Sign-out erased the cache, and a user can only edit a record that has been loaded.
      await this.stores.siteRefresher.refreshAll();
    }
  }

  async run() {
    await this.phone.storeSession(this.backend.session);
    await this.restartApp();
    for (let index = 0; index < STEP_COUNT; index++) {
      await this[this.drawItem(STEPS)]();
      await flushPromises();
    }
    while (listReadyOperations(this.stores.queue.store.getState().operations).length > 0) {
      this.requestSync();
      await this.releaseWrite('none');
    }
    const result = { actual: await this.fetchActualState(), expected: this.buildExpectedState() };
    this.session.suspend();
    // Each held write has a timeout that would keep Jest running.
    this.network.heldWrites.forEach(({ reject }) => reject(new Error('the sequence has ended')));
    return result;
  }

  private async fetchActualState() {
    const fetchList = (path) =>
      fetchAllPages((query) => this.stores.api.get(path, { params: { query } }));
    const [defects, ...lists] = await Promise.all(
      ['/defects', '/sites', '/installations', '/inspections'].map(fetchList),
    );
    const records = lists.flat().map((record) => ({
      ...record,
      items: record.items?.filter(({ key }) => key === 'rod_head'),
    }));
    return {
      records: records.sort((first, second) => first.id.localeCompare(second.id)),
      defectInspectionIds: defects.map((defect) => defect.inspectionId).sort(),
      operations: this.stores.queue.store.getState().operations,
      localFileCount: this.phone.services.files.contentsByUri.size,
    };
  }

  private buildExpectedState() {
    // Autosaves are merged, so only the other kinds have one version for each save.
    const records = this.records.map(({ kind, recordId, input, saveCount }) => ({
      ...input,
      id: recordId,
      ...(kind === 'inspection' ? { missingPhotoIds: [] } : { version: saveCount }),
    }));
    return {
      records: records.sort((first, second) => first.id.localeCompare(second.id)),
      defectInspectionIds: records
        .filter(({ state }) => state === 'final')
        .map(({ id }) => id)
        .sort(),
      operations: [],
      localFileCount: 0,
    };
  }
}

/** Plays the sequence of `seed`, lets the queue finish, and returns the two states to compare. */
export function runFaultSequence(seed: number, backend: Backend) {
  return new FaultSequence(seed, backend).run();
}
