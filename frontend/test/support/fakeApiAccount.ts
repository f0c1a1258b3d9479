import { type Change, recordSchemas } from '@hyrox/domain/model/records';
import { receive } from '@hyrox/domain/sync/merge';

const PAGE_SIZE = 500;
let lastMark = 0;

/** One athlete's rows on the fake server. */
export class FakeAccount {
  /** In commit order. A mark is never reused, so a cursor from before a restore is unknown after it. */
  private commits: { mark: string; change: Change }[] = [];

  constructor(
    readonly userId: string,
    readonly email: string,
  ) {}

  /** The live records of one type. */
  stored(type: Change['type']) {
    return this.current()
      .filter(({ change }) => change.type === type && !change.record.deleted)
      .map(({ change }) => change.record);
  }

  has(type: Change['type'], id: string) {
    return this.latest(type, id) !== undefined;
  }

  push({ type, record }) {
    const id = String(record?.id ?? '');
    const parsed = recordSchemas[type]?.safeParse(record);
    if (!parsed?.success) {
      const [issue] = parsed?.error.issues ?? [];
      const reason = issue ? `${issue.path.join('.')}: ${issue.message}` : 'Unknown type.';
      return { id, status: 'rejected', code: 'invalid', reason };
    }
    const owned = { ...record, ...parsed.data };
    for (const field of ['userId', 'ownerId']) if (field in owned) owned[field] = this.userId;
    const received = receive({ type, record: owned }, this.latest(type, id), Date.now());
    if (received.outcome === 'clock_ahead') {
      return { id, status: 'rejected', code: 'clock_ahead', reason: 'Stamped in the future.' };
    }
    if (received.outcome === 'changed') {
      this.commits.push({ mark: `m${++lastMark}`, change: received.change });
    }
    return { id, status: received.outcome === 'superseded' ? 'superseded' : 'stored' };
  }

  pull(since: string) {
    const from = this.commits.findIndex(({ mark }) => mark === since) + 1;
    const reset = since !== '' && from === 0;
    const after = this.current(from);
    const page = after.slice(0, PAGE_SIZE);
    return {
      changes: page.map(({ change }) => change),
      cursor: page.at(-1)?.mark ?? (reset ? '' : since),
      hasMore: after.length > page.length,
      ...(reset && { reset }),
    };
  }

  /** Returns a function that restores the rows as they are now. */
  backUp() {
    const commits = [...this.commits];
    return () => void (this.commits = [...commits]);
  }

  private latest(type: string, id: string) {
    return this.commits.findLast(({ change }) => change.type === type && change.record.id === id)
      ?.change;
  }

  private current(from = 0) {
    const byKey = new Map();
    for (const commit of this.commits.slice(from)) {
      const key = `${commit.change.type}/${commit.change.record.id}`;
      byKey.delete(key);
      byKey.set(key, commit);
    }
    return [...byKey.values()];
  }
}
