export * from './auth-schemas.ts';
export * from './sync-schemas.ts';
