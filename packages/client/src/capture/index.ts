export * from './capture-queue.ts';
export * from './issue-prefill.ts';
export type { Sender } from './shared-text.ts';
