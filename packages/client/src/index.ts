export * from './auth/index.ts';
export * from './client-services.ts';
export * from './issues/index.ts';
export * from './projects/index.ts';
export * from './settings/index.ts';
export * from './store/index.ts';
export * from './sync/index.ts';
export * from './versions/index.ts';
