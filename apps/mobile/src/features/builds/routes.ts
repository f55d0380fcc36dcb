import type { BuildScope } from '@tracker/client';

import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { BuildEditScreen } from './build-edit-screen.tsx';
import { BuildsScreen } from './build-lists.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Builds: BuildScope;
    BuildEdit: BuildScope & { buildId?: string };
  }
}

export const buildRoutes: FeatureRoutes = {
  feature: 'versions',
  screens: { Builds: BuildsScreen },
  editors: { BuildEdit: BuildEditScreen },
};
