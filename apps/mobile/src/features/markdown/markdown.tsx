import { findIssueId } from '@tracker/client';
import {
  type AnyRecord,
  getCompleteCode,
  getLeadingPages,
  type MarkdownSpan,
  parseMarkdown,
  toggleCheckbox,
} from '@tracker/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { toast } from 'sonner-native';

import { useStore } from '../../data/session-context.ts';
import { useAppNavigation } from '../../navigation/route-types.ts';
import { Button } from '../../ui/button.tsx';
import { useServices } from '../../ui/services-context.ts';
import { useOptimisticValue } from '../../ui/use-optimistic-value.ts';
import { useWriteRunner } from '../../ui/use-write-runner.ts';
import { type MarkdownActions, MarkdownActionsContext } from './markdown-actions.ts';
import { MarkdownBlocks } from './markdown-blocks.tsx';

const PAGES_PER_EXPANSION = 3;

interface MarkdownProps {
  source: string;
  /** The project in which `#14` is looked up. */
  projectId: string;
  /** Saves `source` with one checkbox toggled. A rejection is shown to the user. Without it checklists are read-only. */
  onChange?(source: string): Promise<unknown>;
  /** The record that `source` was read from. If `onChange` replaces a newer synced text, that becomes a conflict. */
  editBase?: AnyRecord;
}

/**
 * Renders Markdown on a surface. A long text shows its beginning and "Show more".
 *
 * @example
 * <Card>
 *   <Markdown
 *     source={version.notes}
 *     projectId={version.projectId}
 *     editBase={version}
 *     onChange={(notes) => updateVersion(store, version.id, { notes })}
 *   />
 * </Card>
 */
export function Markdown({ source: savedSource, projectId, onChange, editBase }: MarkdownProps): ReactNode {
  const store = useStore();
  const navigation = useAppNavigation();
  const { clipboard, openUrl, playHaptic } = useServices();
  const runWrite = useWriteRunner();

  async function saveSource(text: string): Promise<void> {
    // Registered only during the write: a hidden screen's outdated record must not be the base of an editor's save.
    const unregisterEditBase = editBase && store.registerEditBase(editBase);
    await onChange?.(text).finally(unregisterEditBase);
  }

  // A second checkbox can be tapped before the first one is saved.
  const [source, changeSource] = useOptimisticValue(savedSource, (text) => runWrite(() => saveSource(text)));
  const [pageCount, setPageCount] = useState(1);
  const visibleSource = useMemo(() => getLeadingPages(source, pageCount), [source, pageCount]);
  const blocks = useMemo(() => parseMarkdown(visibleSource), [visibleSource]);

  async function openLink({ url, issueNumber }: MarkdownSpan): Promise<void> {
    if (url && !(await openUrl(url))) toast('No app can open this link');
    if (!issueNumber) return;

    const issueId = await findIssueId(store, projectId, issueNumber);
    if (issueId) navigation.push('IssueDetail', { issueId });
    else toast(`This project has no issue #${issueNumber}`);
  }

  async function copyCode(visibleCode: string): Promise<void> {
    await clipboard.setText(getCompleteCode(source, blocks, visibleCode));
    toast('Code copied');
  }

  const actions: MarkdownActions = {
    onOpenLink: (span) => void openLink(span),
    onCopyCode: (visibleCode) => void copyCode(visibleCode),
    onToggleCheckbox:
      onChange &&
      ((checkbox) => {
        playHaptic('selection');
        void changeSource(toggleCheckbox(source, checkbox));
      }),
  };

  return (
    <View>
      <MarkdownActionsContext value={actions}>
        <MarkdownBlocks blocks={blocks} />
      </MarkdownActionsContext>
      {visibleSource.length < source.trimEnd().length && (
        <Button label="Show more" variant="plain" onPress={() => setPageCount(pageCount + PAGES_PER_EXPANSION)} />
      )}
    </View>
  );
}
