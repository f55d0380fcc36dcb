import type { RecordStore, Session, SessionManager } from '@tracker/client';
import { createContext, use } from 'react';
import type { Subject } from 'rxjs';

export type AppSession = Session & {
  sessionManager: SessionManager;
  /** The id of each record that the user deletes on this device. */
  localDeletions$: Subject<string>;
};

export const SessionContext = createContext<AppSession | null>(null);

export function useSession(): AppSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function useStore(): RecordStore {
  return useSession().store;
}

/** Returns the pull-to-refresh handler of a list. It does nothing without an account. */
export function useRefreshHandler(): () => Promise<void> {
  const { syncEngine } = useSession();
  return async () => syncEngine?.syncNow();
}
