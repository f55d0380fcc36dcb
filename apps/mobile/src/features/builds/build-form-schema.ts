import { buildFieldsSchema, deploymentFieldsSchema, idSchema } from '@tracker/domain';
import * as z from 'zod';

import { convertBlankToNull } from '../../ui/form/use-editor-form.ts';

const deploymentDraftSchema = deploymentFieldsSchema
  .omit({ buildId: true })
  .extend({ id: idSchema, note: deploymentFieldsSchema.shape.note.transform(convertBlankToNull) });

export const buildFormSchema = buildFieldsSchema.extend({ deployments: z.array(deploymentDraftSchema) });

export type BuildFormValues = z.output<typeof buildFormSchema>;
