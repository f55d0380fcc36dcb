export * from './calendar-dates.ts';
export * from './features.ts';
export * from './rule-violation-error.ts';
export * from './search-text.ts';
export * from './stages.ts';
export * from './versions.ts';
