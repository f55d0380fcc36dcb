import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { DependencyEditScreen } from './dependency-edit-screen.tsx';
import { DependenciesScreen } from './dependency-lists.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Dependencies: { projectId: string };
    DependencyEdit: { projectId: string; dependencyId?: string };
  }
}

export const dependencyRoutes: FeatureRoutes = {
  feature: 'dependencies',
  screens: { Dependencies: DependenciesScreen },
  editors: { DependencyEdit: DependencyEditScreen },
};
