import { issueRoutes } from '../features/issues/routes.ts';
import { projectRoutes } from '../features/projects/routes.ts';
import { settingsRoutes } from '../features/settings/routes.ts';
import { versionRoutes } from '../features/versions/routes.ts';
import type { FeatureRoutes } from './route-types.ts';

export const FEATURE_ROUTES: FeatureRoutes[] = [issueRoutes, projectRoutes, settingsRoutes, versionRoutes];
