import { attachmentRoutes } from '../features/attachments/routes.ts';
import { buildRoutes } from '../features/builds/routes.ts';
import { deliverableRoutes } from '../features/deliverables/routes.ts';
import { dependencyRoutes } from '../features/dependencies/routes.ts';
import { environmentRoutes } from '../features/environments/routes.ts';
import { issueRoutes } from '../features/issues/routes.ts';
import { journalRoutes } from '../features/journal/routes.ts';
import { noteRoutes } from '../features/notes/routes.ts';
import { projectRoutes } from '../features/projects/routes.ts';
import { reporterRoutes } from '../features/reporters/routes.ts';
import { searchRoutes } from '../features/search/routes.ts';
import { settingsRoutes } from '../features/settings/routes.ts';
import { syncRoutes } from '../features/sync/routes.ts';
import { transferRoutes } from '../features/transfer/routes.ts';
import { versionRoutes } from '../features/versions/routes.ts';
import type { FeatureRoutes } from './route-types.ts';

export const FEATURE_ROUTES: FeatureRoutes[] = [
  syncRoutes,
  reporterRoutes,
  attachmentRoutes,
  buildRoutes,
  deliverableRoutes,
  dependencyRoutes,
  environmentRoutes,
  issueRoutes,
  journalRoutes,
  noteRoutes,
  projectRoutes,
  searchRoutes,
  settingsRoutes,
  transferRoutes,
  versionRoutes,
];
