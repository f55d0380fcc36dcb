import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { IssueKindEditScreen } from './issue-kind-edit-screen.tsx';
import { IssueKindsScreen } from './issue-kinds-screen.tsx';
import { SettingsScreen } from './settings-screen.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Settings: undefined;
    IssueKinds: undefined;
    IssueKindEdit: { kindId?: string };
  }
}

export const settingsRoutes: FeatureRoutes = {
  screens: { Settings: SettingsScreen, IssueKinds: IssueKindsScreen },
  editors: { IssueKindEdit: IssueKindEditScreen },
};
