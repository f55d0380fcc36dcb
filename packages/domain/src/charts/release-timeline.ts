import { countCalendarDays } from '../rules/calendar-dates.ts';
import { compareVersionLabels } from '../rules/versions.ts';

export interface Release {
  label: string;
  releasedAt: string;
}

export interface TimelineRelease extends Release {
  /** Null for the first release. */
  daysSincePrevious: number | null;
}

/** Orders by release date, newest first. */
export function computeReleaseTimeline(releases: readonly Release[]): TimelineRelease[] {
  const sortedReleases = [...releases].sort(
    (left, right) =>
      Date.parse(right.releasedAt) - Date.parse(left.releasedAt) || compareVersionLabels(right.label, left.label),
  );
  return sortedReleases.map(({ label, releasedAt }, index) => {
    const previousRelease = sortedReleases[index + 1];
    const daysSincePrevious = previousRelease ? countCalendarDays(previousRelease.releasedAt, releasedAt) : null;
    return { label, releasedAt, daysSincePrevious };
  });
}
