import { type AnyRecord, errorResponseSchema, pushRejectionSchema } from '@tracker/domain';

import { findResponseBody, hasHttpStatus, type HttpError } from '../http/http-client.ts';
import type { RecordDocument } from '../store/record-document.ts';
import type { BatchLimits } from './batch-limits.ts';
import type { SyncApi } from './sync-api.ts';

interface SizedRecord {
  record: AnyRecord;
  jsonLength: number;
}

/** Returns how many of the first `entries` fit into one request. A record that exceeds the limit goes alone. */
function countFittingRecords(entries: SizedRecord[], limits: BatchLimits): number {
  let bodyLength = 0;
  for (const [index, { jsonLength }] of entries.entries()) {
    bodyLength += jsonLength;
    if (index === limits.maxRecordCount || bodyLength > limits.getMaxBodyLength()) return Math.max(index, 1);
  }
  return entries.length;
}

/** Returns the reason for each record at fault, by id. Empty when the response does not tell which ones are. */
function getRejectionReasons({ response }: HttpError, batch: SizedRecord[]): Map<string, string> {
  const ids = batch.map(({ record }) => record.id);
  const rejections = findResponseBody(response, pushRejectionSchema)?.rejected.filter(({ id }) => ids.includes(id));
  if (rejections?.length) return new Map(rejections.map(({ id, reason }) => [id, reason]));
  if (batch.length > 1) return new Map();

  const reason = findResponseBody(response, errorResponseSchema)?.message ?? `HTTP status ${response.status}`;
  return new Map(ids.map((id) => [id, reason]));
}

async function retryRefusedBatch(api: SyncApi, batch: SizedRecord[], error: HttpError): Promise<RecordDocument[]> {
  const reasons = getRejectionReasons(error, batch);
  if (reasons.size === 0) {
    const middleIndex = Math.ceil(batch.length / 2);
    return [
      ...(await pushBatch(api, batch.slice(0, middleIndex))),
      ...(await pushBatch(api, batch.slice(middleIndex))),
    ];
  }

  const rejectedDocuments = batch
    .filter(({ record }) => reasons.has(record.id))
    .map(({ record }): RecordDocument => ({
      id: record.id,
      record,
      syncState: 'rejected',
      rejectionReason: reasons.get(record.id),
    }));
  const remainingBatch = batch.filter(({ record }) => !reasons.has(record.id));
  return [...rejectedDocuments, ...(await pushBatch(api, remainingBatch))];
}

async function pushBatch(api: SyncApi, batch: SizedRecord[]): Promise<RecordDocument[]> {
  if (batch.length === 0) return [];

  const records = batch.map(({ record }) => record);
  const bodyLength = batch.reduce((sum, { jsonLength }) => sum + jsonLength, 0);
  try {
    const conflicts = new Map((await api.pushRecords(records, bodyLength)).map((record) => [record.id, record]));
    return records.map((record) => ({
      id: record.id,
      record: conflicts.get(record.id) ?? record,
      syncState: 'synced',
    }));
  } catch (error) {
    if (!hasHttpStatus(error, 400, 413, 422)) throw error;
    return retryRefusedBatch(api, batch, error);
  }
}

/** Returns a document for each record: the server's result as `synced`, or the record itself as `rejected`. */
export async function pushInBatches(api: SyncApi, records: AnyRecord[]): Promise<RecordDocument[]> {
  const queue = records.map((record) => ({ record, jsonLength: JSON.stringify(record).length }));
  const documents: RecordDocument[] = [];
  while (queue.length > 0) {
    const batch = queue.splice(0, countFittingRecords(queue, api.batchLimits));
    documents.push(...(await pushBatch(api, batch)));
  }
  return documents;
}
