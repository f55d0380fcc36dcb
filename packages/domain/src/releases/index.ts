export * from './plain-text.ts';
export * from './release-notes.ts';
export * from './reporter-notifications.ts';
