import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { AttachmentsScreen } from './attachments-screen.tsx';
import { PasteTextScreen } from './paste-text-screen.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Attachments: { issueId: string };
    PasteText: { issueId: string };
  }
}

export const attachmentRoutes: FeatureRoutes = {
  feature: 'attachments',
  screens: { Attachments: AttachmentsScreen },
  editors: { PasteText: PasteTextScreen },
};
