import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { BackupScreen } from './backup-screen.tsx';
import { DependencyImportScreen } from './dependency-import-screen.tsx';
import { IssueImportScreen } from './issue-import-screen.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Backup: undefined;
    IssueImport: undefined;
    DependencyImport: { projectId: string };
  }
}

export const transferRoutes: FeatureRoutes = {
  screens: { Backup: BackupScreen, IssueImport: IssueImportScreen },
  editors: { DependencyImport: DependencyImportScreen },
};
