import type { SignInAnswer } from '@hyrox/domain/model/api';
import type { Plan } from '@hyrox/domain/model/plan';
import type { Change } from '@hyrox/domain/model/records';
import { planChanges } from '@hyrox/domain/plan/changes';
import { planOf } from '@hyrox/domain/sync/repairs';
import { type SyncApi, syncApiFor } from '../../frontend/services/api/syncApi';
import { AccountFolder } from '../../frontend/services/storage/accountFolder';
import { RecordStore, type StoreView } from '../../frontend/services/storage/recordStore';
import { syncOnce } from '../../frontend/services/sync/syncOnce';
import { MemoryDisk } from './memoryDisk';

/** The app's own store and sync code, over a disk, a clock and a network that a test controls. */
export class Device {
  clockErrorMs = 0;
  /** Every request passes through here, and may be dropped, repeated or held back. */
  network = <T>(send: () => Promise<T>, _request: keyof SyncApi): Promise<T> => send();
  /** What the screens were last shown. */
  view: StoreView;
  store: RecordStore;

  constructor(
    readonly signIn: Pick<SignInAnswer, 'token' | 'userId'>,
    readonly disk = new MemoryDisk(),
  ) {}

  readonly nowMs = () => Date.now() + this.clockErrorMs;

  get records() {
    return this.view.records;
  }

  get logIds() {
    return this.records.logs.map(({ id }) => id).sort();
  }

  get activePlanIds() {
    const enrollments = Object.values(this.records.planEnrollment);
    return enrollments.filter(({ status }) => status === 'active').map(({ id }) => id);
  }

  /** Starts the app with nothing but what is on the disk. */
  async launch() {
    this.store = new RecordStore(new AccountFolder(this.disk, this.signIn.userId), {
      nowMs: this.nowMs,
      show: (view) => (this.view = view),
      announce() {},
    });
    await this.store.open();
    return this;
  }

  save(...changes: Change[]) {
    return this.store.save(changes);
  }

  editPlan(id: string, edit: (plan: Plan) => Plan, ...alongWith: Change[]) {
    const plan = planOf(this.records, this.records.planEnrollment[id]);
    return this.save(...alongWith, ...planChanges(plan, edit(plan)));
  }

  sync() {
    const real = syncApiFor(this.signIn.token);
    const api: SyncApi = {
      push: (changes) => this.network(() => real.push(changes), 'push'),
      pull: (since) => this.network(() => real.pull(since), 'pull'),
    };
    return syncOnce(this.store, api, this.nowMs);
  }
}

export async function syncedDevice(signIn: Device['signIn']) {
  const device = await new Device(signIn).launch();
  await device.sync();
  return device;
}

/** Twice round, so that the first also gets what the last uploads. */
export async function syncAll(...devices: Device[]) {
  for (const device of [...devices, ...devices]) await device.sync();
}
