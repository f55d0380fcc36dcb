export * from './smtp-inbox.ts';
export * from './test-server.ts';
