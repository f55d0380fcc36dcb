export * from './api/index.ts';
export * from './issues/index.ts';
export * from './markdown/index.ts';
export * from './records/index.ts';
export * from './rules/index.ts';
export * from './search/index.ts';
export * from './sync/index.ts';
