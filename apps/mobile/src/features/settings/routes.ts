import type { Stage } from '@tracker/domain';

import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { IssueKindEditScreen } from './issue-kind-edit-screen.tsx';
import { IssueKindsScreen } from './issue-kinds-screen.tsx';
import { SettingsScreen } from './settings-screen.tsx';
import { StageEditScreen, StagesScreen } from './stage-screens.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Settings: undefined;
    IssueKinds: undefined;
    IssueKindEdit: { kindId?: string };
    Stages: undefined;
    StageEdit: { stage: Stage };
  }
}

export const settingsRoutes: FeatureRoutes = {
  screens: { Settings: SettingsScreen, IssueKinds: IssueKindsScreen, Stages: StagesScreen },
  editors: { IssueKindEdit: IssueKindEditScreen, StageEdit: StageEditScreen },
};
