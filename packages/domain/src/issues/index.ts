export * from './attachment-limits.ts';
export * from './email-messages.ts';
export * from './file-types.ts';
export * from './issue-links.ts';
export * from './labels.ts';
