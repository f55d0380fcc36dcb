import type { SkippedRow } from '@tracker/client';
import type { Stage, StageTransition } from '@tracker/domain';

import { joinDetails } from '../../ui/format.ts';
import { RESOLUTION_LABELS } from '../issues/issue-styles.ts';
import type { ImportPreviewData } from './use-import-plan.ts';

export interface PreviewItem {
  key: string;
  group: string;
  title: string;
  subtitle?: string;
}

const SKIP_REASONS: Record<SkippedRow['reason'], string> = {
  title_missing: 'no title',
  pull_request: 'a pull request',
  date_invalid: "a date that can't be read",
  too_many_cells: 'more cells than the header',
  field_invalid: "a value that can't be read",
  duplicate_row: 'repeats an earlier row',
  total_row: 'a total of the rows above',
};

export function formatStatus({ stage, resolution }: StageTransition, getStageName: (stage: Stage) => string): string {
  return resolution ? `${getStageName(stage)}: ${RESOLUTION_LABELS[resolution]}` : getStageName(stage);
}

/** Skipped rows come first, so that they are seen in a long file too. */
export function createPreviewItems(
  { skippedRows, plannedIssues, existingIssues }: ImportPreviewData,
  { getStageName, hasVersions }: { getStageName(stage: Stage): string; hasVersions: boolean },
): PreviewItem[] {
  return [
    ...skippedRows.map(({ rowNumber, reason, value }) => ({
      key: String(rowNumber),
      group: 'Skipped',
      title: `Row ${rowNumber}: ${SKIP_REASONS[reason]}`,
      subtitle: value.slice(0, 120),
    })),
    ...plannedIssues.map(({ issue, number }) => ({
      key: issue.importKey,
      group: 'New issues',
      title: issue.title,
      subtitle: joinDetails(`#${number}`, formatStatus(issue, getStageName), hasVersions && issue.version?.label),
    })),
    ...existingIssues.map(({ importKey, title }) => ({ key: importKey, group: 'Imported before', title })),
  ];
}
