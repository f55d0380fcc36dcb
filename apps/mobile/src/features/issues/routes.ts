import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { IssueCloseScreen } from './issue-close-screen.tsx';
import { IssueDetailScreen } from './issue-detail-screen.tsx';
import { IssueEditScreen } from './issue-edit-screen.tsx';
import { IssuesScreen, ProjectIssuesScreen } from './issues-screen.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Issues: undefined;
    ProjectIssues: { projectId: string };
    IssueDetail: { issueId: string };
    /**
     * `projectId` and `versionId` are the defaults of a new issue, and `captureId` names the share or link that
     * prefills it. Setting `reporterId` selects that reporter.
     */
    IssueEdit: { issueId?: string; projectId?: string; versionId?: string; reporterId?: string; captureId?: string };
    IssueClose: { issueId: string };
  }
}

export const issueRoutes: FeatureRoutes = {
  screens: { Issues: IssuesScreen, ProjectIssues: ProjectIssuesScreen, IssueDetail: IssueDetailScreen },
  editors: { IssueEdit: IssueEditScreen, IssueClose: IssueCloseScreen },
};
