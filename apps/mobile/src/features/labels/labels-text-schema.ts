import { issueFieldsSchema, parseLabels } from '@tracker/domain';
import * as z from 'zod';

export const LABEL_LIMITS_MESSAGE = 'Use at most 100 labels of up to 50 characters each';

/** Labels as the user types them. */
export const labelsTextSchema = z
  .string()
  .refine((text) => issueFieldsSchema.shape.labels.safeParse(parseLabels(text)).success, LABEL_LIMITS_MESSAGE);
