import type { AnyRecord } from '@tracker/domain';
import { useEffect } from 'react';

import { useStore } from '../../data/session-context.ts';

/** For an editor that started from `record`: a text that sync brings meanwhile becomes a conflict if a save replaces it. */
export function useEditBase(record: AnyRecord | null | undefined): void {
  const store = useStore();
  useEffect(() => (record ? store.registerEditBase(record) : undefined), [store, record]);
}
