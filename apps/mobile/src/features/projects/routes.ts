import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { InsightsScreen } from '../insights/insights-screen.tsx';
import { NextUpScreen } from '../next-up/next-up-screen.tsx';
import { ArchivedProjectsScreen } from './archived-projects-screen.tsx';
import { ProjectDetailScreen } from './project-detail-screen.tsx';
import { ProjectEditScreen } from './project-edit-screen.tsx';
import { ProjectsScreen } from './projects-screen.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Projects: undefined;
    ArchivedProjects: undefined;
    ProjectDetail: { projectId: string };
    ProjectEdit: { projectId?: string };
    NextUp: undefined;
    Insights: { projectId: string };
  }
}

export const projectRoutes: FeatureRoutes = {
  screens: {
    Projects: ProjectsScreen,
    ArchivedProjects: ArchivedProjectsScreen,
    ProjectDetail: ProjectDetailScreen,
    NextUp: NextUpScreen,
    Insights: InsightsScreen,
  },
  editors: { ProjectEdit: ProjectEditScreen },
};
