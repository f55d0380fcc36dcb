export * from './entity-schemas.ts';
export * from './field-schemas.ts';
export * from './record-features.ts';
export * from './record-schemas.ts';
export * from './relations.ts';
export * from './seed-records.ts';
