import type { FeatureRoutes } from '../../navigation/route-types.ts';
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
  }
}

export const projectRoutes: FeatureRoutes = {
  screens: {
    Projects: ProjectsScreen,
    ArchivedProjects: ArchivedProjectsScreen,
    ProjectDetail: ProjectDetailScreen,
    NextUp: NextUpScreen,
  },
  editors: { ProjectEdit: ProjectEditScreen },
};
