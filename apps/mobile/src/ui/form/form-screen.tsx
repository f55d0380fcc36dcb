import { type RuleViolation, RuleViolationError } from '@tracker/domain';
import { type ReactNode, useRef } from 'react';
import { type FieldValues, type Path, type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from '../button.tsx';
import { getWriteErrorMessage } from '../error-messages.ts';
import { Screen } from '../screen.tsx';
import { ScreenHeader } from '../screen-header.tsx';
import { useServices } from '../services-context.ts';
import { useWriteErrorAlert } from '../use-write-runner.ts';
import { DraftNotice, type FormDraft } from './form-draft.tsx';
import { useDiscardGuard } from './use-discard-guard.ts';
import { pickChangedValues } from './use-editor-form.ts';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** `changes` holds only the edited fields. The screen closes unless this throws or resolves with false. */
  onSave(values: Values, changes: Partial<Values>): Promise<unknown>;
  /** The field that shows each rule violation. Any other error is shown in an alert. */
  violationFields?: Partial<Record<RuleViolation, Path<Values>>>;
  /** The screen closes when `onDelete` resolves with true. */
  deleteAction?: { label: string; onDelete(): Promise<boolean> } | null;
  /** Replaces the fields and Save while `onSave` waits for the user's answer. The form keeps its values. */
  confirmation?: ReactNode;
  /** From `useDraft`. Leaving the form then offers to keep the changes. */
  draft?: FormDraft;
  /** The initial values exist nowhere else, as with a share from another app. Leaving asks, and can only discard. */
  isPrefilled?: boolean;
  children: ReactNode;
}

/** A modal editor with Cancel and Save. */
export function FormScreen<Values extends FieldValues>({
  title,
  form,
  onSave,
  violationFields,
  deleteAction,
  confirmation,
  draft,
  isPrefilled = false,
  children,
}: FormScreenProps<Values>): ReactNode {
  const { playHaptic } = useServices();
  const showWriteError = useWriteErrorAlert();
  // Reading `form.formState.isDirty` would render every field at the first keystroke.
  const { isDirty } = useFormState({ control: form.control });
  const closeScreen = useDiscardGuard({
    hasChanges: isDirty || isPrefilled,
    onKeep: isPrefilled ? undefined : draft?.keepDraft,
    onDiscard: () => draft?.removeDraft('discarded'),
  });
  // A ref, because a second tap can arrive before the next render.
  const isSavingRef = useRef(false);

  function showSaveError(error: unknown): void {
    const field = error instanceof RuleViolationError ? violationFields?.[error.code] : undefined;
    if (!field) return showWriteError(error);
    playHaptic('error');
    form.setError(field, { message: getWriteErrorMessage(error) }, { shouldFocus: true });
  }

  async function saveValues(values: Values): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      const result = await onSave(values, pickChangedValues(values, form.formState.defaultValues));
      if (result !== false) {
        await draft?.removeDraft('saved');
        return closeScreen();
      }
    } catch (error) {
      showSaveError(error);
    }
    isSavingRef.current = false;
  }

  function submitForm(): void {
    void form.handleSubmit(saveValues, () => playHaptic('error'))();
  }

  async function deleteRecord(): Promise<void> {
    if (!(await deleteAction?.onDelete())) return;
    await draft?.removeDraft('discarded');
    closeScreen();
  }

  if (confirmation) return confirmation;
  return (
    <Screen>
      <ScreenHeader title={title}>
        <Button label="Save" variant="plain" onPress={submitForm} />
      </ScreenHeader>
      {draft?.isRestored && <DraftNotice onDiscard={draft.resetForm} />}
      {children}
      {deleteAction && <Button label={deleteAction.label} variant="destructive" onPress={deleteRecord} />}
    </Screen>
  );
}
