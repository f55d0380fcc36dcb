import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { SyncErrorsScreen } from './sync-errors-screen.tsx';
import { TextConflictScreen } from './text-conflict-screen.tsx';
import { TextConflictsScreen } from './text-conflicts-screen.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    SyncErrors: undefined;
    TextConflicts: undefined;
    TextConflict: { conflictId: string };
  }
}

export const syncRoutes: FeatureRoutes = {
  screens: { SyncErrors: SyncErrorsScreen, TextConflicts: TextConflictsScreen },
  editors: { TextConflict: TextConflictScreen },
};
