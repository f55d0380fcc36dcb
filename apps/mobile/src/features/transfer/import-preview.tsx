import { getUnmappedHeaders, type ImportedIssue, type ImportTarget, type IssueFile } from '@tracker/client';
import { projectFieldsSchema } from '@tracker/domain';
import Columns from 'lucide-react-native/icons/columns-3';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { useFeature } from '../../data/settings-context.ts';
import { AppText } from '../../ui/app-text.tsx';
import { Button } from '../../ui/button.tsx';
import { Card, RowCell, RowGroup } from '../../ui/card.tsx';
import { PickerField } from '../../ui/form/picker-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useEditorForm } from '../../ui/form/use-editor-form.ts';
import { formatCount, joinDetails } from '../../ui/format.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { ListScreen } from '../../ui/list-screen.tsx';
import { Section } from '../../ui/section.tsx';
import { useProjectOptions } from '../projects/use-project-options.ts';
import { formatRecordCounts } from '../records/record-names.ts';
import { useStageNames } from '../stages/stage-styles.ts';
import { MappingEditor } from './mapping-editor.tsx';
import { createPreviewItems } from './preview-items.ts';
import { suggestProjectName } from './suggest-project-name.ts';
import { getTransferErrorMessage } from './transfer-errors.ts';
import { type ImportPreviewData, useImportPlan } from './use-import-plan.ts';

const NEW_PROJECT = 'new';

const targetSchema = z.object({ project: z.string(), name: projectFieldsSchema.shape.name });

function ImportSummary({ preview, onImport }: { preview: ImportPreviewData; onImport(): void }): ReactNode {
  const { plannedIssues, existingIssues, skippedRows, renumberedCount, recordCounts } = preview;
  const hasVersions = useFeature('versions');
  const visibleCounts = Object.fromEntries(
    Object.entries(recordCounts).filter(([type]) => hasVersions || type !== 'versions'),
  );
  const remarks = joinDetails(
    renumberedCount > 0 && `${renumberedCount} renumbered`,
    existingIssues.length > 0 && `${existingIssues.length} imported before`,
    skippedRows.length > 0 && `${formatCount(skippedRows.length, 'row')} skipped`,
  );
  return (
    <Card>
      <AppText variant="rowTitle">
        {plannedIssues.length > 0 ? `Creates ${formatRecordCounts(visibleCounts)}` : 'No new issues in this file'}
      </AppText>
      {remarks !== '' && <AppText color="textSecondary">{remarks}</AppText>}
      {plannedIssues.length > 0 && (
        <Button label={`Import ${formatCount(plannedIssues.length, 'issue')}`} variant="primary" onPress={onImport} />
      )}
    </Card>
  );
}

interface ImportPreviewProps {
  fileName: string;
  initialFile: IssueFile;
  onImport(target: ImportTarget, issues: ImportedIssue[]): void;
}

export function ImportPreview({ fileName, initialFile, onImport }: ImportPreviewProps): ReactNode {
  const getStageName = useStageNames();
  const hasVersions = useFeature('versions');
  const projectOptions = useProjectOptions();
  const [file, setFile] = useState(initialFile);
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  const form = useEditorForm(targetSchema, {
    project: NEW_PROJECT,
    name: suggestProjectName(fileName, initialFile),
  });
  const selectedProject = useWatch({ control: form.control, name: 'project' });
  const projectId = selectedProject === NEW_PROJECT ? null : selectedProject;
  const { preview, error } = useImportPlan(file, projectId);

  if (isMappingOpen && file.format === 'table') {
    return (
      <MappingEditor
        {...file}
        onChange={(mapping) => setFile({ ...file, mapping })}
        onClose={() => setIsMappingOpen(false)}
      />
    );
  }

  const unmappedHeaders = file.format === 'table' ? getUnmappedHeaders(file.table, file.mapping) : [];
  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="headline">
        {fileName}
      </AppText>
      <PickerField
        control={form.control}
        name="project"
        label="Import into"
        options={[{ value: NEW_PROJECT, label: 'A new project' }, ...projectOptions]}
        onChange={() => form.resetField('name')}
      />
      {projectId === null && <TextField control={form.control} name="name" label="Project name" autoCorrect={false} />}
      {file.format === 'table' && (
        <RowGroup>
          <ListRow
            icon={Columns}
            title="Columns, statuses and dates"
            subtitle={unmappedHeaders.length > 0 ? `Left out: ${unmappedHeaders.join(', ')}` : undefined}
            detail={file.mapping.productName ?? undefined}
            onPress={() => setIsMappingOpen(true)}
          />
        </RowGroup>
      )}
      {error !== undefined && (
        <AppText role="alert" color="danger">
          {getTransferErrorMessage(error)}
        </AppText>
      )}
      {preview && (
        <ImportSummary
          preview={preview}
          onImport={form.handleSubmit(({ name }) =>
            onImport(projectId ? { projectId } : { newProjectName: name }, preview.issues),
          )}
        />
      )}
    </View>
  );
  return (
    <ListScreen
      items={error ? [] : preview && createPreviewItems(preview, { getStageName, hasVersions })}
      getKey={(item) => item.key}
      getGroupKey={(item) => item.group}
      renderItem={({ group, title, subtitle }, position) => (
        <View style={position.isLast && styles.groupEnd}>
          {position.isFirst && <Section title={group} />}
          <RowCell {...position}>
            <ListRow title={title} subtitle={subtitle} />
          </RowCell>
        </View>
      )}
      header={header}
      emptyState={<View />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, marginBottom: 12 },
  groupEnd: { marginBottom: 12 },
});
