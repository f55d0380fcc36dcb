import type { RecordStore } from '@tracker/client';
import type { RecordOf, RecordType } from '@tracker/domain';
import { useMemo } from 'react';
import { type Observable, take } from 'rxjs';

import { useStore } from './session-context.ts';
import { useLiveQuery, useObservable } from './use-live-query.ts';

function observeRecord<Type extends RecordType>(
  store: RecordStore,
  type: Type,
  id: string | null,
): Observable<RecordOf<Type> | null> {
  return store.observeRecord(type, id);
}

/** Undefined while loading, and null when the record is deleted or `id` is null. */
export function useRecord<Type extends RecordType>(type: Type, id: string | null): RecordOf<Type> | null | undefined {
  return useLiveQuery(observeRecord<Type>, type, id);
}

/** The record as it was when the editor opened, so that a remote edit or delete leaves the form as typed. */
export function useInitialRecord<Type extends RecordType>(
  type: Type,
  id: string | null,
): RecordOf<Type> | null | undefined {
  const store = useStore();
  return useObservable(useMemo(() => store.observeRecord(type, id).pipe(take(1)), [store, type, id]));
}
