import { convertMarkdownToPlainText } from '@tracker/domain';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { toast } from 'sonner-native';

import { MenuButton } from '../../ui/icon-button.tsx';
import { useServices } from '../../ui/services-context.ts';

interface ShareMenuProps {
  label: string;
  getMarkdown(): string | Promise<string>;
}

/** Copies or shares a text, as Markdown or as plain text. */
export function ShareMenu({ label, getMarkdown }: ShareMenuProps): ReactNode {
  const { clipboard, shareText, showAlert, playHaptic } = useServices();

  async function copyText(text: string): Promise<void> {
    await clipboard.setText(text);
    playHaptic('success');
    toast('Copied');
  }

  async function exportText(format: 'markdown' | 'plain', sendText: (text: string) => Promise<void>): Promise<void> {
    try {
      const markdown = await getMarkdown();
      await sendText(format === 'plain' ? convertMarkdownToPlainText(markdown) : markdown);
    } catch {
      playHaptic('error');
      void showAlert({ title: "Couldn't share the text", message: 'Please try again.', cancelLabel: 'OK' });
    }
  }

  return (
    <MenuButton
      icon={Platform.OS === 'android' ? Share2 : Share}
      label={label}
      items={[
        { label: 'Copy as Markdown', onSelect: () => void exportText('markdown', copyText) },
        { label: 'Copy as plain text', onSelect: () => void exportText('plain', copyText) },
        { label: 'Share as Markdown', onSelect: () => void exportText('markdown', shareText) },
        { label: 'Share as plain text', onSelect: () => void exportText('plain', shareText) },
      ]}
    />
  );
}
