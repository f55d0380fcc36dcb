import { ServerAddressError, type ServerAddressProblem, type SessionManager } from '@tracker/client';
import type { ReactNode } from 'react';
import * as z from 'zod';

import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { getWriteErrorMessage } from '../../ui/error-messages.ts';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';

const PROBLEM_MESSAGES: Record<ServerAddressProblem, string> = {
  invalid_url: 'Enter an address like sync.example.com',
  https_required: 'The address must start with https://',
  unreachable: "No answer. Check the address, your connection and the server's certificate.",
  unexpected_response: "Something answers there, but it isn't a Solo Tracker server.",
  database_unavailable: "The server is running, but it can't reach its database.",
  server_unavailable: 'The address answers with an error. Check that the server is running.',
  server_outdated: 'The server is older than this app needs. Update it first.',
};

const serverFormSchema = z.object({ address: z.string().trim().min(1) });

export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

export function ServerStep({ sessionManager, onDone }: { sessionManager: SessionManager; onDone(): void }): ReactNode {
  const form = useEditorForm(serverFormSchema, { address: formatServerUrl(sessionManager.getServerUrl()) });

  async function saveAddress(address: string | null): Promise<void> {
    try {
      await sessionManager.setServerAddress(address);
      onDone();
    } catch (error) {
      const message = error instanceof ServerAddressError ? PROBLEM_MESSAGES[error.code] : getWriteErrorMessage(error);
      form.setError('address', { message });
    }
  }

  const submitAddress = form.handleSubmit(({ address }) => saveAddress(address));
  return (
    <>
      <AppText color="textSecondary">
        If you run your own server, enter its address. Each server has its own accounts.
      </AppText>
      <TextField
        control={form.control}
        name="address"
        label="Server address"
        placeholder="sync.example.com"
        isCode
        autoFocus
        selectTextOnFocus
        keyboardType="url"
        returnKeyType="go"
        onSubmitEditing={() => submitAddress()}
      />
      <Button label="Use this server" variant="primary" isBusy={form.formState.isSubmitting} onPress={submitAddress} />
      <Button label="Use the default server" variant="plain" onPress={() => saveAddress(null)} />
    </>
  );
}
