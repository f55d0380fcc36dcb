export * from './auth-api.ts';
export * from './session-manager.ts';
