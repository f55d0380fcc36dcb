import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { isFeatureEnabled } from '@tracker/domain';
import type { ComponentType, ReactNode } from 'react';

import { useSettings } from '../data/settings-context.ts';
import { FEATURE_ROUTES } from './feature-routes.ts';

export const Stack = createNativeStackNavigator();

/** Returns the `Stack.Screen` elements of the enabled features. */
export function useStackScreens(group: 'screens' | 'editors'): ReactNode {
  const settings = useSettings();
  return FEATURE_ROUTES.filter(({ feature }) => !feature || isFeatureEnabled(settings, feature))
    .flatMap((routes) => Object.entries(routes[group]))
    .map(([name, component]) => <Stack.Screen key={name} name={name} component={component as ComponentType} />);
}
