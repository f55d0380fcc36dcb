import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { EnvironmentEditScreen } from './environment-edit-screen.tsx';
import { EnvironmentsScreen } from './environment-lists.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Environments: { projectId: string };
    EnvironmentEdit: { projectId: string; environmentId?: string };
  }
}

export const environmentRoutes: FeatureRoutes = {
  feature: 'environments',
  screens: { Environments: EnvironmentsScreen },
  editors: { EnvironmentEdit: EnvironmentEditScreen },
};
