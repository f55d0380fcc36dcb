import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { type DefaultValues, type FieldValues, type Resolver, useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined) return 'Required';
  if (issue.code === 'too_big' && typeof issue.input === 'string') {
    return `Too long: use at most ${issue.maximum.toLocaleString()} characters`;
  }
  if (issue.code === 'too_big') return `Too many: use at most ${issue.maximum.toLocaleString()}`;
  if (issue.code === 'invalid_format' && issue.format === 'email') return 'Enter an address like name@example.com';
  return "This value isn't valid";
}

/** The transform of an optional text field, which holds an empty string once the user clears it. */
export function convertBlankToNull(text: string | null): string | null {
  return text?.trim() || null;
}

/** A form validated by a domain schema. `initialValues` are read once, so a remote change never replaces typed text. */
export function useEditorForm<Values extends FieldValues>(
  schema: z.ZodType<Values, FieldValues>,
  initialValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  // Every field has an initial value, so the form's input type is the schema's output type.
  const resolver = zodResolver(schema, { error: getValidationMessage }) as Resolver<Values>;
  return useForm<Values>({ resolver, defaultValues: initialValues });
}

export function pickChangedValues<Values extends FieldValues>(
  values: Values,
  initialValues: FieldValues = {},
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(([field, value]) => !isEqual(value, initialValues[field]));
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
