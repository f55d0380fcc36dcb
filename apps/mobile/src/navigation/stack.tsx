import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { FEATURE_ROUTES } from './feature-routes.ts';
import type { FeatureRoutes } from './route-types.ts';

export const Stack = createNativeStackNavigator();

export function renderStackScreens(group: keyof FeatureRoutes): ReactNode {
  return FEATURE_ROUTES.flatMap((routes) => Object.entries(routes[group])).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component as ComponentType} />
  ));
}
