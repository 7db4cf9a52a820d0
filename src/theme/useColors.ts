import { useSettings, type Settings } from '@/storage/settings';

import { EYE_COMFORT_COLORS, PAGE_COLORS, PALETTE, type Colors } from './tokens';

const EYE_COMFORT_THEME: Colors = { ...PALETTE, ...EYE_COMFORT_COLORS };

const THEMES_BY_PAGE_COLOR: Record<string, Colors> = Object.fromEntries(
  Object.entries(PAGE_COLORS).map(([name, page]) => [name, { ...PALETTE, page }]),
);

function selectColors(settings: Settings): Colors {
  return settings.eyeCare ? EYE_COMFORT_THEME : THEMES_BY_PAGE_COLOR[settings.pageColor];
}

/** The colours for the current settings. The object's identity changes only with the theme. */
export function useColors(): Colors {
  return useSettings(selectColors);
}
