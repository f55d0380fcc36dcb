import type { RecordStore } from '@tracker/client';
import { type RecordOf, type RecordType, RuleViolationError } from '@tracker/domain';

import type { RandomSource } from '../../benchmarks/random-source.ts';
import type { WriteHistory } from './write-history.ts';

/** What a simulated command works with: one device's store, and random choices among its records. */
export class CommandContext {
  readonly store: RecordStore;
  readonly random: RandomSource;
  readonly history: WriteHistory;

  constructor(store: RecordStore, random: RandomSource, history: WriteHistory) {
    this.store = store;
    this.random = random;
    this.history = history;
  }

  /** A unique long text, which the simulation then expects to find on the server. */
  createText() {
    return this.history.createText();
  }

  /** One of few values, so that devices collide. */
  pickLabel() {
    return this.random.pickItem(['1.0', '1.0 (2)', 'beta', 'BETA', 'a label of the maximum length!']);
  }

  pickBoolean() {
    return this.random.getFraction() < 0.5;
  }

  /** Prefers the same few records on every device. Without a record of `type`, it ends the command. */
  async pickRecord<Type extends RecordType>(type: Type): Promise<RecordOf<Type>> {
    const record = this.random.pickSkewedItem(await this.findSortedRecords(type));
    if (!record) throw new RuleViolationError('record_not_found', { type });
    return record;
  }

  async pickId(type: RecordType) {
    return (await this.pickRecord(type)).id;
  }

  async pickOptionalId(type: RecordType) {
    return this.random.pickItem([...(await this.findSortedRecords(type)), null])?.id ?? null;
  }

  async pickIds(type: RecordType) {
    const records = await this.findSortedRecords(type);
    return records.slice(this.random.getInteger(0, 1)).map((record) => record.id);
  }

  private async findSortedRecords<Type extends RecordType>(type: Type) {
    return (await this.store.findRecords(type)).sort((left, right) => (left.id < right.id ? -1 : 1));
  }
}
