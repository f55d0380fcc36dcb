import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { AccountDeletionScreen } from '../account/account-deletion-screen.tsx';
import { DevicesScreen } from '../account/devices-screen.tsx';
import { RecentlyDeletedScreen } from '../recently-deleted/recently-deleted-screen.tsx';
import { SyncErrorsScreen } from './sync-errors-screen.tsx';
import { TextConflictScreen } from './text-conflict-screen.tsx';
import { TextConflictsScreen } from './text-conflicts-screen.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    SyncErrors: undefined;
    TextConflicts: undefined;
    TextConflict: { conflictId: string };
    RecentlyDeleted: undefined;
    Devices: undefined;
    AccountDeletion: undefined;
  }
}

export const syncRoutes: FeatureRoutes = {
  screens: {
    SyncErrors: SyncErrorsScreen,
    TextConflicts: TextConflictsScreen,
    RecentlyDeleted: RecentlyDeletedScreen,
    Devices: DevicesScreen,
    AccountDeletion: AccountDeletionScreen,
  },
  editors: { TextConflict: TextConflictScreen },
};
