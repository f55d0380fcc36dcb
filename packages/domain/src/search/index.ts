export * from './highlights.ts';
export * from './searchable-text.ts';
