import type { FeatureRoutes } from '../../navigation/route-types.ts';

export const attachmentRoutes: FeatureRoutes = { screens: {}, editors: {} };
