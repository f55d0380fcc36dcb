import * as z from 'zod';

import * as entities from './entity-schemas.ts';
import {
  createMapSchema,
  editTimestampSchema,
  idSchema,
  MAX_COLLECTION_SIZE,
  optionalIdSchema,
  timestampSchema,
} from './field-schemas.ts';

const FIELD_KEY_PATTERN = /^[a-z][\w.]{0,79}$/i;
const DEVICE_ID_PATTERN = /^[a-z\d][\w-]{0,63}$/i;

const metadataSchema = z.object({
  id: idSchema,
  ownerId: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean().default(false),
  // The record that the user deleted: this one, or the ancestor whose delete cascaded to it.
  deletionRootId: optionalIdSchema,
  // When the text was erased for good. Once set, it stays set and the record stays deleted.
  purgedAt: timestampSchema.nullable().default(null),
  fieldTimestamps: createMapSchema(FIELD_KEY_PATTERN, editTimestampSchema).default({}),
  versionVector: createMapSchema(DEVICE_ID_PATTERN, editTimestampSchema).default({}),
  // By field, the ids of deleted records that the field referenced. An undelete puts them back.
  clearedReferences: createMapSchema(FIELD_KEY_PATTERN, z.array(idSchema).max(MAX_COLLECTION_SIZE), 10).default({}),
});

export type RecordMetadata = z.output<typeof metadataSchema>;

type RecordSchema<Type extends string, Shape extends z.ZodRawShape> = z.ZodObject<
  { type: z.ZodLiteral<Type> } & typeof metadataSchema.shape & Shape,
  z.core.$strict
>;

function createRecordSchema<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  fieldsSchema: z.ZodObject<Shape>,
): RecordSchema<Type, Shape> {
  return z.strictObject({ type: z.literal(type), ...metadataSchema.shape, ...fieldsSchema.shape });
}

/** A deleted issue kind is undeleted when an issue still has it, which a purge would prevent. */
export const UNPURGEABLE_TYPES: readonly RecordType[] = ['settings', 'issue_kinds'];

const unpurgedCheck = z.refine<Pick<RecordMetadata, 'purgedAt'>>((record) => record.purgedAt === null, {
  path: ['purgedAt'],
  error: 'must be null for this type',
});

/** Keyed by SQL table name. Parents precede their children, which `deriveCascades` relies on. */
export const RECORD_SCHEMAS = {
  settings: createRecordSchema('settings', entities.settingsFieldsSchema).check(unpurgedCheck),
  issue_kinds: createRecordSchema('issue_kinds', entities.issueKindFieldsSchema).check(unpurgedCheck),
  reporters: createRecordSchema('reporters', entities.reporterFieldsSchema),
  projects: createRecordSchema('projects', entities.projectFieldsSchema),
  deliverables: createRecordSchema('deliverables', entities.deliverableFieldsSchema),
  dependencies: createRecordSchema('dependencies', entities.dependencyFieldsSchema),
  environments: createRecordSchema('environments', entities.environmentFieldsSchema),
  versions: createRecordSchema('versions', entities.versionFieldsSchema),
  builds: createRecordSchema('builds', entities.buildFieldsSchema),
  deployments: createRecordSchema('deployments', entities.deploymentFieldsSchema),
  issues: createRecordSchema('issues', entities.issueFieldsSchema).refine(
    (issue) => (issue.stage === 'closed') === (issue.resolution !== null),
    { path: ['resolution'], error: 'resolution must be set exactly when stage is "closed"' },
  ),
  issue_notes: createRecordSchema('issue_notes', entities.issueNoteFieldsSchema),
  stage_changes: createRecordSchema('stage_changes', entities.stageChangeFieldsSchema),
  attachments: createRecordSchema('attachments', entities.attachmentFieldsSchema),
  email_logs: createRecordSchema('email_logs', entities.emailLogFieldsSchema),
  journal_entries: createRecordSchema('journal_entries', entities.journalEntryFieldsSchema),
  text_conflicts: createRecordSchema('text_conflicts', entities.textConflictFieldsSchema),
};

export type RecordType = keyof typeof RECORD_SCHEMAS;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

export type AnyRecord = z.output<(typeof RECORD_SCHEMAS)[RecordType]>;
export type RecordOf<Type extends RecordType> = Extract<AnyRecord, { type: Type }>;

/** The fields that create a record. Those with a schema default are optional. */
export type NewFields<Type extends RecordType> = Omit<
  z.input<(typeof RECORD_SCHEMAS)[Type]>,
  keyof RecordMetadata | 'type'
>;

export type Settings = RecordOf<'settings'>;
export type IssueKind = RecordOf<'issue_kinds'>;
export type Reporter = RecordOf<'reporters'>;
export type Project = RecordOf<'projects'>;
export type Deliverable = RecordOf<'deliverables'>;
export type Dependency = RecordOf<'dependencies'>;
export type Environment = RecordOf<'environments'>;
export type Version = RecordOf<'versions'>;
export type Build = RecordOf<'builds'>;
export type Deployment = RecordOf<'deployments'>;
export type Issue = RecordOf<'issues'>;
export type IssueNote = RecordOf<'issue_notes'>;
export type StageChange = RecordOf<'stage_changes'>;
export type Attachment = RecordOf<'attachments'>;
export type EmailLog = RecordOf<'email_logs'>;
export type JournalEntry = RecordOf<'journal_entries'>;
export type TextConflict = RecordOf<'text_conflicts'>;

/** A record as seen by code that handles every type and addresses fields by name. */
export type FieldValues = Record<string, unknown>;

export function getFieldValue(record: FieldValues, field: string): unknown {
  return record[field];
}
