import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { DeploymentEditScreen } from './deployment-edit-screen.tsx';
import { EnvironmentDetailScreen } from './environment-detail-screen.tsx';
import { EnvironmentEditScreen } from './environment-edit-screen.tsx';
import { EnvironmentsScreen } from './environment-lists.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Environments: { projectId: string };
    EnvironmentEdit: { projectId: string; environmentId?: string };
    EnvironmentDetail: { environmentId: string };
    /** Creates a deployment. `buildId` defaults to the project's newest build. */
    DeploymentEdit: { projectId: string; environmentId: string; buildId?: string };
  }
}

export const environmentRoutes: FeatureRoutes = {
  feature: 'environments',
  screens: { Environments: EnvironmentsScreen, EnvironmentDetail: EnvironmentDetailScreen },
  editors: { EnvironmentEdit: EnvironmentEditScreen, DeploymentEdit: DeploymentEditScreen },
};
