import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { DeliverableEditScreen } from './deliverable-edit-screen.tsx';
import { DeliverablesScreen } from './deliverable-lists.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Deliverables: { projectId: string };
    DeliverableEdit: { projectId: string; deliverableId?: string };
  }
}

export const deliverableRoutes: FeatureRoutes = {
  feature: 'deliverables',
  screens: { Deliverables: DeliverablesScreen },
  editors: { DeliverableEdit: DeliverableEditScreen },
};
