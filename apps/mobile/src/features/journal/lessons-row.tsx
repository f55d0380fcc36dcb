import { observeLessons } from '@tracker/client';
import { getJournalEntryDate } from '@tracker/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFeature } from '../../data/settings-context.ts';
import { usePagedQuery } from '../../data/use-live-query.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Card, RowCell, RowGroup } from '../../ui/card.tsx';
import { formatCalendarDate, getFirstLine } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { EmptySection } from '../../ui/section.tsx';
import { useServices } from '../../ui/services-context.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { CATEGORY_STYLES } from './journal-categories.ts';

/** Opens a project's lessons in a sheet, which also works over an editor. Renders nothing without lessons. */
export function LessonsRow({ projectId }: { projectId: string }): ReactNode {
  const { clock } = useServices();
  const hasJournal = useFeature('journal');
  const lessons = usePagedQuery(observeLessons, projectId);
  const [isOpen, setIsOpen] = useState(false);
  const latestLesson = lessons.items?.[0];

  if (!hasJournal || !latestLesson) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon={CATEGORY_STYLES.lesson.icon}
          title="Past lessons"
          subtitle={latestLesson.title || getFirstLine(latestLesson.body)}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet title="Past lessons" onClose={() => setIsOpen(false)}>
          <ListScreen
            {...lessons}
            getKey={(lesson) => lesson.id}
            renderItem={({ title, body, ...lesson }, position) => (
              <RowCell {...position}>
                <Card style={styles.lesson}>
                  <AppText variant="caption" color="textSecondary">
                    {formatCalendarDate(getJournalEntryDate(lesson), clock.getTime())}
                  </AppText>
                  {title !== '' && <AppText variant="bodyStrong">{title}</AppText>}
                  {body.trim() !== '' && <AppText selectable>{body.trim()}</AppText>}
                </Card>
              </RowCell>
            )}
            emptyState={<EmptySection text="No lessons yet." />}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lesson: { gap: 4 },
});
