import { changeIssueStage } from '@tracker/client';
import { RESOLUTIONS } from '@tracker/domain';
import type { ReactNode } from 'react';
import * as z from 'zod';

import { useStore } from '../../data/session-context.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { useServices } from '../../ui/services-context.ts';
import { RESOLUTION_LABELS } from './issue-styles.ts';

const closeFormSchema = z.object({ resolution: z.enum(RESOLUTIONS).nullable() });

const RESOLUTION_OPTIONS = RESOLUTIONS.map((resolution) => ({
  value: resolution,
  label: RESOLUTION_LABELS[resolution],
}));

export function IssueCloseScreen({ route }: ScreenProps<'IssueClose'>): ReactNode {
  const store = useStore();
  const { playHaptic } = useServices();
  const form = useEditorForm(closeFormSchema, { resolution: null });

  async function closeIssue({ resolution }: z.output<typeof closeFormSchema>): Promise<void> {
    await changeIssueStage(store, route.params.issueId, { stage: 'closed', resolution });
    playHaptic('success');
  }

  return (
    <FormScreen
      title="Close issue"
      form={form}
      onSave={closeIssue}
      violationFields={{ resolution_required: 'resolution' }}
    >
      <ChoiceField control={form.control} name="resolution" label="Resolution" options={RESOLUTION_OPTIONS} />
    </FormScreen>
  );
}
