import { addTextAttachment } from '@tracker/client';
import { longTextSchema } from '@tracker/domain';

import { useStore } from '../../data/session-context.ts';
import { useServices } from '../../ui/services-context.ts';
import { useLongTextOffer } from '../attachments/use-long-text-offer.ts';

/** Returns a function that checks a note against the length limit, and offers to attach a longer one to the issue. */
export function useNoteLimit(issueId: string): (text: string) => Promise<'within_limit' | 'attached' | 'not_saved'> {
  const store = useStore();
  const { fileStore } = useServices();
  const offerAttachment = useLongTextOffer();

  return async (text) => {
    if (longTextSchema.safeParse(text).success) return 'within_limit';
    const file = { fileName: 'Note.txt', text };
    const isAttached = await offerAttachment('Note', () => addTextAttachment(store, fileStore, issueId, file));
    return isAttached ? 'attached' : 'not_saved';
  };
}
