/** Returns, for example, "1.10 (88)". */
export function formatBuild({ versionLabel, buildNumber }: { versionLabel: string; buildNumber: string }): string {
  return `${versionLabel} (${buildNumber})`;
}
