import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { VersionDetailScreen } from './version-detail-screen.tsx';
import { VersionEditScreen } from './version-edit-screen.tsx';
import { VersionsScreen } from './versions-screen.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Versions: { projectId: string };
    VersionDetail: { versionId: string };
    VersionEdit: { projectId: string; versionId?: string };
  }
}

export const versionRoutes: FeatureRoutes = {
  screens: { Versions: VersionsScreen, VersionDetail: VersionDetailScreen },
  editors: { VersionEdit: VersionEditScreen },
};
