import { type Feature, isFeatureEnabled, type Settings } from '@tracker/domain';
import { createContext, use } from 'react';

export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (!settings) throw new Error('useSettings requires a SettingsContext provider');
  return settings;
}

export function useFeature(feature: Feature): boolean {
  return isFeatureEnabled(useSettings(), feature);
}
