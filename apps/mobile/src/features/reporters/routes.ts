import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { ReporterDetailScreen } from './reporter-detail-screen.tsx';
import { ReporterEditScreen } from './reporter-edit-screen.tsx';
import { ReporterIssuesScreen } from './reporter-issue-lists.tsx';
import { ReportersScreen } from './reporters-screen.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Reporters: undefined;
    ReporterDetail: { reporterId: string };
    ReporterIssues: { reporterId: string };
    /** The route with the key `resultRouteKey` receives a new reporter's id in its parameter `reporterId`. */
    ReporterEdit: { reporterId?: string; resultRouteKey?: string };
  }
}

export const reporterRoutes: FeatureRoutes = {
  screens: { Reporters: ReportersScreen, ReporterDetail: ReporterDetailScreen, ReporterIssues: ReporterIssuesScreen },
  editors: { ReporterEdit: ReporterEditScreen },
};
