import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { SettingsScreen } from './settings-screen.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    Settings: undefined;
  }
}

export const settingsRoutes: FeatureRoutes = {
  screens: { Settings: SettingsScreen },
  editors: {},
};
