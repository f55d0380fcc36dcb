import type { AccountSession } from '@tracker/client';

import { useSession } from '../../data/session-context.ts';

/** For the screens that cannot be reached without an account. */
export function useAccountSession(): AccountSession {
  const session = useSession();
  if (!session.syncEngine) throw new Error('useAccountSession requires a session with an account');
  return session;
}
