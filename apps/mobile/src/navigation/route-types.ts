import { type NavigatorScreenParams, type ParamListBase, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Feature } from '@tracker/domain';
import type { ComponentType } from 'react';

/** Each feature's `routes.ts` adds its routes to this interface. Parameters hold ids, never records. */
export interface RouteParameters {
  Tabs: NavigatorScreenParams<ParamListBase> | undefined;
}

export type RouteName = keyof RouteParameters;

// React Navigation requires an index signature, which a mapped type has and an interface does not.
type ParameterList = { [Name in RouteName]: RouteParameters[Name] };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<ParameterList, Name>;

export type ScreenComponents = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

export interface FeatureRoutes {
  /** While this feature is off the routes do not exist, which also closes those that are open. */
  feature?: Feature;
  /** Pushed inside the current tab. */
  screens: ScreenComponents;
  /** Presented modally, over the tabs. */
  editors: ScreenComponents;
}

export type AppNavigation = NativeStackNavigationProp<ParameterList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
