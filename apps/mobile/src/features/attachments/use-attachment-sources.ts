import { addFileAttachments, assertAttachmentCapacity, type PickedFile } from '@tracker/client';
import { useState } from 'react';

import { useStore } from '../../data/session-context.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import type { MenuItem } from '../../services.ts';
import { useServices } from '../../ui/services-context.ts';
import { useAttachmentAlerts } from './use-attachment-alerts.ts';

export interface AttachmentProgress {
  text: string;
  onCancel(): void;
}

/** Returns the ways to add attachments to an issue, and the progress while picked files are being added. */
export function useAttachmentSources(issueId: string): { sources: MenuItem[]; progress: AttachmentProgress | null } {
  const store = useStore();
  const navigation = useAppNavigation();
  const { fileStore, pickFiles, pickMedia } = useServices();
  const { showFailures, runAttachmentWrite } = useAttachmentAlerts();
  const [progress, setProgress] = useState<AttachmentProgress | null>(null);

  async function addPickedFiles(openPicker: () => Promise<PickedFile[]>): Promise<void> {
    const controller = new AbortController();

    function cancelBatch(): void {
      controller.abort();
      showProgress('Cancelling…');
    }

    function showProgress(text: string): void {
      setProgress({ text, onCancel: cancelBatch });
    }

    try {
      // A picker closes before it has exported or downloaded the files.
      showProgress('Preparing…');
      const files = await openPicker();
      const failures = await addFileAttachments(store, fileStore, issueId, files, {
        signal: controller.signal,
        onFileStart: (fileIndex) => showProgress(`Adding ${fileIndex + 1} of ${files.length}…`),
      });
      showFailures(failures);
    } finally {
      setProgress(null);
    }
  }

  function createSource(label: string, openSource: () => Promise<void> | void): MenuItem {
    async function openIfBelowLimit(): Promise<void> {
      await assertAttachmentCapacity(store, issueId, 0);
      await openSource();
    }
    return { label, onSelect: () => void runAttachmentWrite(openIfBelowLimit) };
  }

  const sources = [
    createSource('Files', () => addPickedFiles(() => pickFiles({ multiple: true }))),
    createSource('Photos/Videos', () => addPickedFiles(pickMedia)),
    createSource('Paste text', () => navigation.navigate('PasteText', { issueId })),
  ];
  return { sources, progress };
}
