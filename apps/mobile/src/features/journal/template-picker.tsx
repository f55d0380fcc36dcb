import { findIssueFacts, findVersionFacts, getIssuesMovedOn } from '@tracker/client';
import { getCalendarDate } from '@tracker/domain';
import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useStore } from '../../data/session-context.ts';
import { useFeature } from '../../data/settings-context.ts';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { Pill } from '../../ui/pill.tsx';
import { useStageNames } from '../stages/stage-styles.ts';
import type { JournalFormValues } from './journal-form-schema.ts';
import { formatEndOfDay, formatPostMortem, formatRetrospective, type TemplateText } from './journal-templates.ts';

interface Template {
  name: string;
  loadText(values: JournalFormValues): Promise<TemplateText>;
}

function useTemplates(): Template[] {
  const store = useStore();
  const hasVersions = useFeature('versions');
  const getStageName = useStageNames();
  const retrospective: Template = {
    name: 'Release retrospective',
    loadText: async ({ versionId }) => formatRetrospective(await findVersionFacts(store, versionId)),
  };
  const postMortem: Template = {
    name: 'Bug post-mortem',
    loadText: async ({ issueId }) => formatPostMortem(await findIssueFacts(store, issueId), { hasVersions }),
  };
  const endOfDay: Template = {
    name: 'End of day',
    async loadText(values) {
      const date = values.writtenOn ?? getCalendarDate(store.clock.getTime());
      return formatEndOfDay(await getIssuesMovedOn(store, date, values), getStageName);
    },
  };
  return hasVersions ? [retrospective, postMortem, endOfDay] : [postMortem, endOfDay];
}

/** Renders nothing once the body has text of the user's own, so a template never replaces any. */
export function TemplatePicker({ form }: { form: UseFormReturn<JournalFormValues> }): ReactNode {
  const templates = useTemplates();
  const body = useWatch({ control: form.control, name: 'body' });
  const [applied, setApplied] = useState({ name: '', title: '', body: '' });

  async function applyTemplate({ name, loadText }: Template): Promise<void> {
    const text = await loadText(form.getValues());
    const hasOwnTitle = !['', applied.title].includes(form.getValues('title'));
    if (!hasOwnTitle) form.setValue('title', text.title, { shouldDirty: true });
    form.setValue('body', text.body, { shouldDirty: true, shouldValidate: true });
    setApplied({ name, ...text });
  }

  if (body !== '' && body !== applied.body) return null;
  return (
    <FieldFrame label="Start from a template">
      <View style={styles.templates}>
        {templates.map((template) => (
          <Pill
            key={template.name}
            label={template.name}
            text={template.name}
            isActive={body !== '' && template.name === applied.name}
            onPress={() => void applyTemplate(template)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  templates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
