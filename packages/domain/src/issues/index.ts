export * from './attachment-limits.ts';
export * from './email-messages.ts';
export * from './file-types.ts';
