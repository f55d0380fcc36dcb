import { requestCodeBodySchema, SIGN_IN_CODE_LENGTH } from '@tracker/domain';
import type { ReactNode } from 'react';
import * as z from 'zod';

import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';

interface EmailStepProps {
  initialEmail: string;
  isBusy: boolean;
  onSubmit(email: string): void;
}

export function EmailStep({ initialEmail, isBusy, onSubmit }: EmailStepProps): ReactNode {
  const form = useEditorForm(requestCodeBodySchema, { email: initialEmail });
  const submitEmail = form.handleSubmit(({ email }) => onSubmit(email));
  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label="E-mail address"
        placeholder="name@example.com"
        autoFocus
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <Button label="Send code" variant="primary" isBusy={isBusy} onPress={submitEmail} />
    </>
  );
}

const codeFormSchema = z.object({
  // Mail apps and users group the digits with spaces or a hyphen.
  code: z
    .string()
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), {
      error: `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail`,
    }),
});

interface CodeStepProps {
  email: string;
  isBusy: boolean;
  onSubmit(code: string): void;
  onResend(): void;
}

export function CodeStep({ email, isBusy, onSubmit, onResend }: CodeStepProps): ReactNode {
  const form = useEditorForm(codeFormSchema, { code: '' });
  const submitCode = form.handleSubmit(({ code }) => onSubmit(code));
  return (
    <>
      <AppText color="textSecondary">We sent a code to {email}. It works for 10 minutes.</AppText>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        isCode
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        onSubmitEditing={() => submitCode()}
      />
      <Button label="Continue" variant="primary" isBusy={isBusy} onPress={submitCode} />
      <Button label="Send a new code" variant="plain" onPress={onResend} />
    </>
  );
}
