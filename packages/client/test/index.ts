export * from './factories.ts';
export * from './fake-server.ts';
export * from './memory-file-store.ts';
export * from './node-file-store.ts';
export * from './node-sqlite-driver.ts';
export * from './test-services.ts';
