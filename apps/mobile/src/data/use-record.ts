import type { RecordOf, RecordType } from '@tracker/domain';
import { useMemo } from 'react';
import { take } from 'rxjs';

import { useStore } from './session-context.ts';
import { useObservable } from './use-live-query.ts';

/** Undefined while loading, and null when the record is deleted or `id` is null. */
export function useRecord<Type extends RecordType>(type: Type, id: string | null): RecordOf<Type> | null | undefined {
  const store = useStore();
  return useObservable(useMemo(() => store.observeRecord(type, id), [store, type, id]));
}

/** The record as it was when the editor opened, so that a remote edit or delete leaves the form as typed. */
export function useInitialRecord<Type extends RecordType>(
  type: Type,
  id: string | null,
): RecordOf<Type> | null | undefined {
  const store = useStore();
  return useObservable(useMemo(() => store.observeRecord(type, id).pipe(take(1)), [store, type, id]));
}
