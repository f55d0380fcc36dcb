import { SCREEN_TOUR } from '../../../benchmarks/screens/screen-tour.ts';
import type { TourStep } from '../../../benchmarks/screens/tour-step.ts';
import { FEATURE_ROUTES } from '../src/navigation/feature-routes.ts';

function getStepNames(steps: TourStep[]): string[] {
  return steps.flatMap(({ name, children = [] }) => [name, ...getStepNames(children)]);
}

test('the screen benchmark has a step for every route', () => {
  const routeNames = FEATURE_ROUTES.flatMap(({ screens, editors }) => Object.keys({ ...screens, ...editors }));

  const stepNames = getStepNames(SCREEN_TOUR);

  expect(routeNames.filter((routeName) => !stepNames.includes(routeName))).toEqual([]);
});
