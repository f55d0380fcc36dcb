import { completeDraft, type DraftTarget, getDraft, saveDraft } from '@tracker/client';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';
import { auditTime, filter, merge, Observable } from 'rxjs';

import { useStore } from '../../data/session-context.ts';
import type { FormDraft } from '../../ui/form/form-draft.tsx';
import { pickChangedValues } from '../../ui/form/use-editor-form.ts';
import { useServices } from '../../ui/services-context.ts';

const AUTOSAVE_INTERVAL_MS = 400;

// The form still holds the text, and both Save and "Keep draft" report a storage failure.
function ignoreStorageError(): void {}

/**
 * Keeps a form's changed fields on this device until the form is saved or the user discards them, and restores them
 * when the same editor opens again. `target` is read once: the record being edited, or what a new one is created under.
 *
 * @example
 * const draft = useDraft(form, entry ?? { kind: 'journal-entry', parentId: issueId ?? versionId ?? projectId });
 * return <FormScreen form={form} draft={draft} … />;
 */
export function useDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  initialTarget: DraftTarget,
): FormDraft {
  const store = useStore();
  const { isForeground$ } = useServices();
  const [target] = useState(initialTarget);
  const [initialValues] = useState(form.formState.defaultValues);
  const [isRestored, setIsRestored] = useState(false);
  // False until the stored draft is read, and again once it is removed. A write at either time would replace it.
  const isAutosavingRef = useRef(false);
  const { getValues, setValue, subscribe } = form;

  const getChanges = useCallback(() => pickChangedValues(getValues(), initialValues), [getValues, initialValues]);

  useEffect(() => {
    async function restoreDraft(): Promise<void> {
      const storedChanges = pickChangedValues(await getDraft(store, target), initialValues);
      const typedChanges = getChanges();
      for (const [field, value] of Object.entries(storedChanges)) {
        if (!(field in typedChanges))
          setValue(field as Path<Values>, value as PathValue<Values, Path<Values>>, { shouldDirty: true });
      }
      setIsRestored(Object.keys(storedChanges).length > 0);
      isAutosavingRef.current = true;
    }
    restoreDraft().catch(ignoreStorageError);
  }, [store, target, initialValues, getChanges, setValue]);

  useEffect(() => {
    function autosaveDraft(): void {
      if (isAutosavingRef.current) saveDraft(store, target, getChanges()).catch(ignoreStorageError);
    }
    const edits$ = new Observable<void>((subscriber) =>
      subscribe({ formState: { values: true }, callback: () => subscriber.next() }),
    );
    const subscription = merge(
      edits$.pipe(auditTime(AUTOSAVE_INTERVAL_MS)),
      isForeground$.pipe(filter((isForeground) => !isForeground)),
    ).subscribe(autosaveDraft);
    return () => {
      subscription.unsubscribe();
      autosaveDraft();
    };
  }, [store, target, isForeground$, getChanges, subscribe]);

  return {
    isRestored,
    keepDraft: () => saveDraft(store, target, getChanges()),
    resetForm() {
      form.reset();
      setIsRestored(false);
      saveDraft(store, target, {}).catch(ignoreStorageError);
    },
    removeDraft(reason) {
      isAutosavingRef.current = false;
      const removal = reason === 'saved' ? completeDraft(store, target) : saveDraft(store, target, {});
      return removal.catch(ignoreStorageError);
    },
  };
}
