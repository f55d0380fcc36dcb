import type { FeatureRoutes } from '../../navigation/route-types.ts';
import { SearchScreen } from './search-screen.tsx';

declare module '../../navigation/route-types.ts' {
  interface RouteParameters {
    /** Searches everything: `navigation.navigate('Search')`. `query` is the initial search text. */
    Search: { query: string } | undefined;
  }
}

export const searchRoutes: FeatureRoutes = { screens: { Search: SearchScreen }, editors: {} };
