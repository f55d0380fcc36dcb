export * from './auth-api.ts';
export * from './auth-sessions.ts';
export type { SessionEndReason } from './authenticated-client.ts';
export * from './migrate-local-records.ts';
export { ServerAddressError, type ServerAddressProblem } from './server-address.ts';
export type { AccountSession, Session } from './session.ts';
export type { SessionServices, SessionState } from './session-lifecycle.ts';
export * from './session-manager.ts';
