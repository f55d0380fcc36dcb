import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { ReleaseScreen } from '../release/release-screen.tsx';
import { ChangelogScreen } from '../release-notes/changelog-screen.tsx';
import { ReleaseNotesEditScreen } from '../release-notes/release-notes-editor.tsx';
import { NotifyReportersScreen } from '../reporters/notification-lists.tsx';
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
    Changelog: { projectId: string };
    NotifyReporters: { versionId: string };
    Release: { versionId: string };
    ReleaseNotesEdit: { versionId: string };
  }
}

export const versionRoutes: FeatureRoutes = {
  feature: 'versions',
  screens: {
    Versions: VersionsScreen,
    VersionDetail: VersionDetailScreen,
    TodoList: TodoListScreen,
    Changelog: ChangelogScreen,
    NotifyReporters: NotifyReportersScreen,
  },
  editors: { VersionEdit: VersionEditScreen, Release: ReleaseScreen, ReleaseNotesEdit: ReleaseNotesEditScreen },
};
