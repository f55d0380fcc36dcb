import { journalEntryFieldsSchema } from '@tracker/domain';
import type * as z from 'zod';

export const journalFormSchema = journalEntryFieldsSchema
  .omit({ writtenAt: true })
  .refine(({ title, body }) => title !== '' || body.trim() !== '', {
    path: ['body'],
    error: 'Write a title or some text',
  });

export type JournalFormValues = z.output<typeof journalFormSchema>;
