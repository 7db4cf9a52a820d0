export const PALETTE = {
  page: '#FAFAFA',
  card: '#FFFFFF',
  border: '#E5E7EB',
  text: '#102A43',
  textSecondary: '#486581',
  textHint: '#616E7C',
  primary: '#17324D',
  primaryRaised: '#2C455E',
  primaryBorder: '#4A6076',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#B9C8D8',
  track: '#E6EAF0',
  accent: '#0B7285',
  accentTint: '#E3F4F6',
  error: '#B42318',
  errorTint: '#FCEDEB',
  low: '#1D5FA8',
  lowTint: '#E8F0FA',
  success: '#2F6F4F',
  successTint: '#EDF5EE',
  warning: '#8A5A00',
  warningTint: '#FDF1D3',
  plumTint: '#F5ECF2',
  favourite: '#B97A06',
  tone1: '#3F6382',
  tone2: '#4C7340',
  tone3: '#8A5B41',
  tone4: '#86566F',
  toneNeutral: '#6B645D',
  backdrop: 'rgba(16, 42, 67, 0.4)',
};

export type Colors = typeof PALETTE;
export type ColorName = keyof Colors;

/** Each status colour has a background named `<status>Tint`. */
export type StatusColor = 'accent' | 'error' | 'low' | 'success' | 'warning';

export const EYE_COMFORT_COLORS: Partial<Colors> = {
  page: '#F6EFDF',
  card: '#FCF8EC',
  onPrimary: '#FCF8EC',
  border: '#E4DAC3',
  track: '#E9E0CB',
};

export const PAGE_COLORS = {
  grey: PALETTE.page,
  blue: '#F1F6FC',
  green: '#F1F7F1',
  pink: '#FCF4F6',
};

export const BUBBLE_COLORS = {
  blue: PALETTE.accentTint,
  green: PALETTE.successTint,
  yellow: PALETTE.warningTint,
  pink: PALETTE.plumTint,
};

export const RADIUS = { card: 24, tile: 18, control: 16, iconWell: 14, bubbleTail: 6, full: 999 };
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;

export const SHADOWS = {
  card: '0px 6px 14px rgba(15, 23, 42, 0.08)',
  control: '0px 3px 6px rgba(15, 23, 42, 0.08)',
  pressed: '0px 1px 2px rgba(15, 23, 42, 0.06)',
};
