import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type RuleViolation, RuleViolationError } from '@tracker/domain';
import isEqual from 'fast-deep-equal';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { Button } from '../button.tsx';
import { getWriteErrorMessage } from '../error-messages.ts';
import { Screen } from '../screen.tsx';
import { ScreenHeader } from '../screen-header.tsx';
import { useServices } from '../services-context.ts';
import { useWriteErrorAlert } from '../use-write-runner.ts';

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
  children: ReactNode;
}

function pickChangedValues<Values extends FieldValues>(
  values: Values,
  initialValues: FieldValues = {},
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(([field, value]) => !isEqual(value, initialValues[field]));
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

/** Asks before Cancel, Android Back or the iOS dismiss gesture discards edits. Returns a function that closes without asking. */
function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { showAlert } = useServices();
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(isDirty && !isFinished, async ({ data }) => {
    const actions = [{ label: 'Discard', value: true, isDestructive: true }];
    if (await showAlert({ title: 'Discard your changes?', actions, cancelLabel: 'Keep editing' }))
      navigation.dispatch(data.action);
  });
  // An effect, so that the guard is off before the screen is removed.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return () => setIsFinished(true);
}

/** A modal editor with Cancel and Save. */
export function FormScreen<Values extends FieldValues>({
  title,
  form,
  onSave,
  violationFields,
  deleteAction,
  confirmation,
  children,
}: FormScreenProps<Values>): ReactNode {
  const { playHaptic } = useServices();
  const showWriteError = useWriteErrorAlert();
  const closeScreen = useDiscardGuard(form.formState.isDirty);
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
      if (result !== false) return closeScreen();
    } catch (error) {
      showSaveError(error);
    }
    isSavingRef.current = false;
  }

  function submitForm(): void {
    void form.handleSubmit(saveValues, () => playHaptic('error'))();
  }

  async function deleteRecord(): Promise<void> {
    if (await deleteAction?.onDelete()) closeScreen();
  }

  if (confirmation) return confirmation;
  return (
    <Screen>
      <ScreenHeader title={title}>
        <Button label="Save" variant="plain" onPress={submitForm} />
      </ScreenHeader>
      {children}
      {deleteAction && <Button label={deleteAction.label} variant="destructive" onPress={deleteRecord} />}
    </Screen>
  );
}
