import { observeLinkedProjectId } from '@tracker/client';
import { getCalendarDate, getJournalEntryDate } from '@tracker/domain';
import type { ReactNode } from 'react';

import { useLiveQuery } from '../../data/use-live-query.ts';
import type { ScreenProps } from '../../navigation/route-types.ts';
import { useServices } from '../../ui/services-context.ts';
import { LoadingState } from '../../ui/status-views.tsx';
import { EditorLoader } from '../records/editor-loader.tsx';
import { JournalForm } from './journal-form.tsx';

export function JournalEditScreen({ route }: ScreenProps<'JournalEdit'>): ReactNode {
  const { entryId, versionId = null, issueId = null } = route.params;
  const { clock } = useServices();
  const projectId = useLiveQuery(observeLinkedProjectId, route.params);
  if (projectId === undefined) return <LoadingState />;

  const newValues = {
    title: '',
    body: '',
    category: null,
    writtenOn: getCalendarDate(clock.getTime()),
    projectId,
    versionId,
    issueId,
  };
  return (
    <EditorLoader
      type="journal_entries"
      id={entryId}
      renderForm={(entry) => (
        <JournalForm
          entry={entry}
          initialValues={entry ? { ...entry, writtenOn: getJournalEntryDate(entry) } : newValues}
        />
      )}
    />
  );
}
