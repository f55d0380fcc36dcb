import type { AnyRecord, RecordType } from '../records/index.ts';

export interface RecordChange {
  /** Undefined for a new record. */
  previous: AnyRecord | undefined;
  record: AnyRecord;
}

/** The changes of one write, indexed by id and by type. */
export class ChangeSet {
  private readonly changesById = new Map<string, RecordChange>();
  private readonly changesByType = new Map<RecordType, Map<string, RecordChange>>();

  /** Replaces an earlier change of the same record. */
  setChange(change: RecordChange): void {
    const { id, type } = change.record;
    const typeChanges = this.changesByType.get(type) ?? new Map<string, RecordChange>();
    this.changesByType.set(type, typeChanges.set(id, change));
    this.changesById.set(id, change);
  }

  findChange(id: string): RecordChange | undefined {
    return this.changesById.get(id);
  }

  getChangesOfType(type: RecordType): RecordChange[] {
    return [...(this.changesByType.get(type)?.values() ?? [])];
  }

  getAllChanges(): RecordChange[] {
    return [...this.changesById.values()];
  }
}
