import { createContext, use } from 'react';
import { Platform, useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  fill: '#E9EBEF',
  text: '#14161A',
  textSecondary: '#596070',
  separator: '#E3E5EA',
  accent: '#4F46E5',
  onAccent: '#FFFFFF',
  danger: '#B91C1C',
  slate: '#556070',
  amber: '#92500A',
  purple: '#7E34C9',
  blue: '#1D5BD0',
  teal: '#0B6B74',
  green: '#166F37',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#0D0F12',
  surface: '#191C21',
  fill: '#252931',
  text: '#F2F3F5',
  textSecondary: '#A0A7B4',
  separator: '#2A2E36',
  accent: '#9DA2FF',
  onAccent: '#14161A',
  danger: '#FF8A80',
  slate: '#A9B3C4',
  amber: '#F2B45A',
  purple: '#CDA2FF',
  blue: '#82B1FF',
  teal: '#5AD1DB',
  green: '#6BD992',
};

export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 14;
export const CONTROL_RADIUS = 12;
export const CHIP_RADIUS = 8;
export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 680;
export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** Only `App` calls this. It provides the result, so that one component subscribes to the system setting. */
export function useSystemColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Returns a `#RRGGBB` colour at 12% opacity. */
export function getTint(color: string): string {
  return `${color}1F`;
}
