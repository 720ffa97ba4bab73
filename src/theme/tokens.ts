import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 20 } as const;
export const RADIUS = { badge: 8, tile: 12, button: 16, card: 18, sheet: 24, round: 999 } as const;

/** The smallest side of a touch target, in points. */
export const TOUCH_TARGET = 44;
/** The smallest height of a button, a row or a text field, in points. */
export const CONTROL_HEIGHT = 52;
/** The diameter of the thumb of a slider, a dial or a switch, in points. */
export const THUMB_SIZE = 26;
/** Forms, sheets and dialogs grow no wider than this on tablets and in landscape, in points. */
export const MAX_CONTENT_WIDTH = 560;
/** The largest system text scale of text that stays on screen: bars, tools and whatever floats. */
export const COMPACT_FONT_SCALE = 1.3;
export const DISABLED_OPACITY = 0.4;
export const TRANSITION_DURATION_MS = 180;

export const TYPOGRAPHY = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.2 },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  micro: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
  section: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

const LIGHT_COLORS = {
  background: '#F6F4F0',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceSunken: '#ECE9E3',
  floatingSurface: '#FFFFFFF2',
  outline: '#DDD8D1',
  text: '#16130F',
  textMuted: '#6B6560',
  primary: '#1B57E0',
  primaryLight: '#7FA6FA',
  onPrimary: '#FFFFFF',
  success: '#15794A',
  warning: '#9A5C00',
  danger: '#C8203A',
  violet: '#6F42C9',
  scrim: '#16130F73',
  thumb: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
/** The colours that tint icons, badges and notices. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'violet' | 'textMuted';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** The `boxShadow` of a control that floats over other content. */
  floatingShadow: string;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  floatingShadow: '0px 2px 10px #16130F29',
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#12151A',
    surface: '#1C2129',
    surfaceRaised: '#29303C',
    surfaceSunken: '#0B0D11',
    floatingSurface: '#1C2129F2',
    outline: '#333B47',
    text: '#EDF0F6',
    textMuted: '#98A2B3',
    primary: '#6A9BFF',
    primaryLight: '#3D66BD',
    onPrimary: '#0B1220',
    success: '#4CC98A',
    warning: '#F5B041',
    danger: '#FF6B81',
    violet: '#B498FF',
    scrim: '#000000B8',
    thumb: '#FFFFFF',
  },
  floatingShadow: '0px 0px 0px 1px #FFFFFF1F, 0px 2px 10px #00000066',
};

const TINT_ALPHA_HEX = '1A';

/** The translucent background that goes behind an icon or text of the `#rrggbb` colour. */
export function getTint(color: string): string {
  return `${color}${TINT_ALPHA_HEX}`;
}
