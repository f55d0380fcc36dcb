import {
  type DateOrder,
  getStatusMappings,
  ISSUE_COLUMNS,
  type IssueColumn,
  type Table,
  type TableMapping,
} from '@tracker/client';
import {
  type Feature,
  isFeatureEnabled,
  RESOLUTIONS,
  type Settings,
  STAGES,
  type StageTransition,
} from '@tracker/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../data/settings-context.ts';
import { Button } from '../../ui/button.tsx';
import { RowCell } from '../../ui/card.tsx';
import { getFirstLine } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { OptionSheet } from '../../ui/option-sheet.tsx';
import { Section } from '../../ui/section.tsx';
import { useStageNames } from '../stages/stage-styles.ts';
import { formatStatus } from './preview-items.ts';

const COLUMN_LABELS: Record<IssueColumn, string> = {
  title: 'Title',
  description: 'Description',
  key: 'Number',
  url: 'Link',
  status: 'Status',
  statusCategory: 'Status category',
  resolution: 'Resolution',
  priority: 'Priority',
  kind: 'Kind',
  labels: 'Labels',
  version: 'Version',
  affectedVersion: 'Found in',
  reporter: 'Reporter',
  reporterEmail: "Reporter's e-mail",
  comment: 'Note',
  createdAt: 'Date created',
  updatedAt: 'Date updated',
  closedAt: 'Date closed',
};

const FEATURE_BY_COLUMN: Partial<Record<IssueColumn, Feature>> = {
  version: 'versions',
  affectedVersion: 'versions',
  labels: 'labels',
};

const DATE_ORDERS: [DateOrder | null, string][] = [
  [null, 'Automatic'],
  ['day_first', 'Day first'],
  ['month_first', 'Month first'],
];

const STATUSES: StageTransition[] = [
  ...STAGES.filter((stage) => stage !== 'closed').map((stage) => ({ stage, resolution: null })),
  ...RESOLUTIONS.map((resolution): StageTransition => ({ stage: 'closed', resolution })),
];

/** One setting of the mapping, with the mapping that each of its choices leads to. */
interface MappingRow {
  key: string;
  group: string;
  title: string;
  subtitle?: string;
  selectedLabel: string;
  getChoices(): { label: string; mapping: TableMapping }[];
}

function createDateOrderRow(mapping: TableMapping): MappingRow {
  return {
    key: 'dateOrder',
    group: 'Dates',
    title: 'Dates like 01/02/2026',
    selectedLabel: new Map(DATE_ORDERS).get(mapping.dateOrder) ?? '',
    getChoices: () => DATE_ORDERS.map(([dateOrder, label]) => ({ label, mapping: { ...mapping, dateOrder } })),
  };
}

function getColumnLabel(column: IssueColumn | null | undefined): string {
  return column ? COLUMN_LABELS[column] : 'Leave out';
}

function isColumnVisible(settings: Settings, column: IssueColumn | null | undefined): boolean {
  const feature = column && FEATURE_BY_COLUMN[column];
  return !feature || isFeatureEnabled(settings, feature);
}

/** A column of a feature that is off has no row, and is still imported. */
function createColumnRows({ headers, rows }: Table, mapping: TableMapping, settings: Settings): MappingRow[] {
  const visibleColumns = ISSUE_COLUMNS.filter((column) => isColumnVisible(settings, column));
  const columnRows = headers.map((header, index) => ({
    key: `column ${index}`,
    group: 'Columns',
    title: header || `Column ${index + 1}`,
    subtitle: getFirstLine(rows[0]?.cells[index] ?? ''),
    selectedLabel: getColumnLabel(mapping.columns[index]),
    getChoices: () =>
      [null, ...visibleColumns].map((column) => ({
        label: getColumnLabel(column),
        mapping: {
          ...mapping,
          columns: mapping.columns.map((current, position) => (position === index ? column : current)),
        },
      })),
  }));
  return columnRows.filter((_row, index) => isColumnVisible(settings, mapping.columns[index]));
}

interface MappingEditorProps {
  table: Table;
  mapping: TableMapping;
  onChange(mapping: TableMapping): void;
  onClose(): void;
}

export function MappingEditor({ table, mapping, onChange, onClose }: MappingEditorProps): ReactNode {
  const settings = useSettings();
  const getStageName = useStageNames();
  const [openRow, setOpenRow] = useState<MappingRow | null>(null);
  const statusMappings = useMemo(() => getStatusMappings(table, mapping), [table, mapping]);
  const choices = openRow?.getChoices() ?? [];

  const statusRows = [...statusMappings].map(([value, currentStatus]): MappingRow => ({
    key: `status ${value}`,
    group: 'Statuses',
    title: value,
    selectedLabel: formatStatus(currentStatus, getStageName),
    getChoices: () =>
      STATUSES.map((status) => ({
        label: formatStatus(status, getStageName),
        mapping: { ...mapping, statuses: new Map(mapping.statuses).set(value, status) },
      })),
  }));

  return (
    <>
      <ListScreen
        items={[createDateOrderRow(mapping), ...statusRows, ...createColumnRows(table, mapping, settings)]}
        getKey={(row) => row.key}
        getGroupKey={(row) => row.group}
        renderItem={(row, position) => (
          <View style={position.isFirst && styles.groupStart}>
            {position.isFirst && <Section title={row.group} />}
            <RowCell {...position}>
              <ListRow
                title={row.title}
                subtitle={row.subtitle}
                detail={row.selectedLabel}
                onPress={() => setOpenRow(row)}
              />
            </RowCell>
          </View>
        )}
        header={<Button label="Show preview" variant="primary" onPress={onClose} />}
        emptyState={<View />}
      />
      {openRow && (
        <OptionSheet
          title={openRow.title}
          options={choices.map(({ label }, index) => ({ value: index, label }))}
          selectedValue={choices.findIndex(({ label }) => label === openRow.selectedLabel)}
          onSelect={(index) => onChange(choices[index]?.mapping ?? mapping)}
          onClose={() => setOpenRow(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  groupStart: { marginTop: 12 },
});
