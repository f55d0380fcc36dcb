import { observeSettings, type Session, type SessionManager } from '@tracker/client';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Subject } from 'rxjs';

import { type AppSession, SessionContext } from './data/session-context.ts';
import { SettingsContext } from './data/settings-context.ts';
import { useObservable } from './data/use-live-query.ts';
import { dismissUndoToast } from './features/recently-deleted/use-undoable-deletion.ts';
import { RootNavigator } from './navigation/root-navigator.tsx';
import { LoadingState } from './ui/status-views.tsx';

/** The tabs on an open session, with or without an account. */
export function SignedInApp({
  sessionManager,
  session,
}: {
  sessionManager: SessionManager;
  session: Session;
}): ReactNode {
  const appSession = useMemo(
    (): AppSession => ({ ...session, sessionManager, localDeletions$: new Subject() }),
    [session, sessionManager],
  );
  const settings = useObservable(useMemo(() => observeSettings(session.store), [session]));
  // Undo needs the session's store.
  useEffect(() => dismissUndoToast, [session]);

  if (!settings) return <LoadingState />;

  return (
    <SessionContext value={appSession}>
      <SettingsContext value={settings}>
        <RootNavigator />
      </SettingsContext>
    </SessionContext>
  );
}
