import type { FeatureRoutes } from '../../navigation/route-types.ts';

export const syncRoutes: FeatureRoutes = { screens: {}, editors: {} };
