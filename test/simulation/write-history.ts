import type { RecordStore } from '@tracker/client';
import type { AnyRecord } from '@tracker/domain';

/** Returns the generated texts in `records`. A deleted record keeps its text for an undelete; a resolved conflict does not. */
export function collectTexts(records: AnyRecord[]) {
  const holders = records.filter((record) => !(record.type === 'text_conflicts' && record.deleted));
  return new Set(JSON.stringify(holders).match(/<text \d+>/g));
}

/** What the users saved, overwrote and deleted. It reads the stores' change events, so a command need not report. */
export class WriteHistory {
  readonly savedIds = new Set<string>();
  readonly deletedIds = new Set<string>();
  readonly purgedIds = new Set<string>();
  /** The record that each text was first saved on. */
  readonly recordIdsByText = new Map<string, string>();
  readonly overwrittenTexts = new Set<string>();
  private textCount = 0;

  createText() {
    return `<text ${this.textCount++}>`;
  }

  observeCommands(store: RecordStore) {
    store.collection.storageInstance.changeStream().subscribe(({ context, events }) => {
      if (context !== 'command') return;
      const previousRecords = events.flatMap((event) => event.previousDocumentData?.record ?? []);
      this.addWrite(
        previousRecords,
        events.map((event) => event.documentData.record),
      );
    });
  }

  private addWrite(previousRecords: AnyRecord[], records: AnyRecord[]) {
    const texts = collectTexts(records);
    for (const text of collectTexts(previousRecords).difference(texts)) this.overwrittenTexts.add(text);
    for (const record of records) {
      this.savedIds.add(record.id);
      if (record.purgedAt) this.purgedIds.add(record.id);
      else if (record.deletionRootId === record.id) this.deletedIds.add(record.id);
      for (const text of collectTexts([record]))
        if (!this.recordIdsByText.has(text)) this.recordIdsByText.set(text, record.id);
    }
  }
}
