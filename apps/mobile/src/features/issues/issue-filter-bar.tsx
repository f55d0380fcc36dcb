import { type IssueFilter, observeIssueKinds, observeOccupiedStages, observeVersionChoices } from '@tracker/client';
import { getVisibleStages, type Stage } from '@tracker/domain';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';

import { useFeature, useSettings } from '../../data/settings-context.ts';
import { useLiveQuery } from '../../data/use-live-query.ts';
import type { Option } from '../../ui/option-sheet.tsx';
import { FilterPill, PillBar } from '../../ui/pill.tsx';
import { LabelFilterPill } from '../labels/label-filter-pill.tsx';
import { useProjectOptions } from '../projects/use-project-options.ts';
import { STAGE_STYLES, useStageNames } from '../stages/stage-styles.ts';
import { getKindIcon } from './issue-styles.ts';

const STATE_OPTIONS: Option<'open' | 'closed'>[] = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
];

function getStageState(stage: Stage): IssueFilter['state'] {
  return stage === 'closed' ? 'closed' : 'open';
}

export const IssueFilterBar = memo(function IssueFilterBar({
  filter,
  onChange,
}: {
  filter: IssueFilter;
  onChange(changes: IssueFilter): void;
}): ReactNode {
  const hasVersions = useFeature('versions');
  const hasLabels = useFeature('labels');
  const settings = useSettings();
  const occupiedStages = useLiveQuery(observeOccupiedStages, settings.hiddenStages) ?? [];
  const stages = getVisibleStages(settings, filter.stage ? [...occupiedStages, filter.stage] : occupiedStages);
  const getStageName = useStageNames();
  const projectOptions = useProjectOptions(filter.projectId);
  const kinds = useLiveQuery(observeIssueKinds) ?? [];
  const versions = useLiveQuery(observeVersionChoices, filter.projectId ?? null) ?? [];

  // A stage implies its state, and the opposite state would match nothing, so the later choice wins.
  function changeState(state: IssueFilter['state']): void {
    const excludesStage = state && filter.stage && state !== getStageState(filter.stage);
    onChange(excludesStage ? { state, stage: undefined } : { state });
  }

  function changeStage(stage: Stage | undefined): void {
    onChange(stage && filter.state ? { stage, state: getStageState(stage) } : { stage });
  }

  return (
    <PillBar>
      <FilterPill
        title="Status"
        anyLabel="Open and closed"
        options={STATE_OPTIONS}
        value={filter.state}
        onChange={changeState}
      />
      <FilterPill
        title="Project"
        anyLabel="All projects"
        options={projectOptions}
        value={filter.projectId}
        onChange={(projectId) => onChange({ projectId, versionId: undefined })}
      />
      <FilterPill
        title="Kind"
        anyLabel="All kinds"
        options={kinds.map((kind) => ({ value: kind.id, label: kind.name, icon: getKindIcon(kind.id) }))}
        value={filter.kindId}
        onChange={(kindId) => onChange({ kindId })}
      />
      <FilterPill
        title="Stage"
        anyLabel="All stages"
        options={stages.map((stage) => ({ value: stage, label: getStageName(stage), icon: STAGE_STYLES[stage].icon }))}
        value={filter.stage}
        onChange={changeStage}
      />
      {hasVersions && (
        <FilterPill
          title="Version"
          anyLabel="All versions"
          options={versions.map(({ id, label, projectName }) => ({
            value: id,
            label,
            description: projectName,
            isMonospace: true,
          }))}
          value={filter.versionId}
          onChange={(versionId) => onChange({ versionId })}
        />
      )}
      {hasLabels && <LabelFilterPill value={filter.label} onChange={(label) => onChange({ label })} />}
    </PillBar>
  );
}, isEqual);
