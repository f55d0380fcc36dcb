import type { AppNavigation } from '../../navigation/route-types.ts';

/** Opens Issue Detail from a screen that is outside every tab. */
export function openInIssuesTab(navigation: AppNavigation, issueId: string): void {
  const params = { screen: 'IssueDetail', params: { issueId }, initial: false };
  navigation.navigate('Tabs', { screen: 'IssuesTab', params }, { pop: true });
}
