import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { TodoListScreen } from './todo-list.tsx';
import { VersionDetailScreen } from './version-detail-screen.tsx';
import { VersionEditScreen } from './version-edit-screen.tsx';
import { VersionsScreen } from './versions-screen.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Versions: { projectId: string };
    VersionDetail: { versionId: string };
    TodoList: { projectId: string; versionId: string };
    VersionEdit: { projectId: string; versionId?: string };
  }
}

export const versionRoutes: FeatureRoutes = {
  feature: 'versions',
  screens: { Versions: VersionsScreen, VersionDetail: VersionDetailScreen, TodoList: TodoListScreen },
  editors: { VersionEdit: VersionEditScreen },
};
