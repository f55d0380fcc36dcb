import { attachmentRoutes } from '../features/attachments/routes.ts';
import { issueRoutes } from '../features/issues/routes.ts';
import { journalRoutes } from '../features/journal/routes.ts';
import { projectRoutes } from '../features/projects/routes.ts';
import { reporterRoutes } from '../features/reporters/routes.ts';
import { settingsRoutes } from '../features/settings/routes.ts';
import { syncRoutes } from '../features/sync/routes.ts';
import { versionRoutes } from '../features/versions/routes.ts';
import type { FeatureRoutes } from './route-types.ts';

export const FEATURE_ROUTES: FeatureRoutes[] = [
  syncRoutes,
  reporterRoutes,
  attachmentRoutes,
  issueRoutes,
  journalRoutes,
  projectRoutes,
  settingsRoutes,
  versionRoutes,
];
