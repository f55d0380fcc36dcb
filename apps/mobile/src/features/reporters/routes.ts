import type { FeatureRoutes } from '../../navigation/route-types.ts';

export const reporterRoutes: FeatureRoutes = { screens: {}, editors: {} };
