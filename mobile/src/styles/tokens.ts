import { palette } from '@amblekin/core/rules/palette';
import type { TextStyle } from 'react-native';

const constantTones = {
  main: palette.turquoise,
  onMain: palette.night,
  second: palette.teal,
  onSecond: '#FFFFFF',
  live: '#28A745',
  onLive: palette.night,
  /** The ground of drawings, the same by day and night. */
  canvas: palette.night,
  onCanvas: '#F9FAFB',
};

export const dayTones = {
  ...constantTones,
  isDark: false,
  page: '#FFFFFF',
  panel: '#F8F9FA',
  text: '#111827',
  quiet: '#666666',
  divider: '#D3D3D3',
  accent: palette.teal,
  highlight: '#E5FBF9',
  danger: '#DC143C',
  people: palette.peopleOnLight,
};

export type Tones = typeof dayTones;

export const nightTones: Tones = {
  ...constantTones,
  isDark: true,
  page: '#101214',
  panel: '#1A1F23',
  text: '#F9FAFB',
  quiet: '#9FB0B8',
  divider: '#2B3137',
  accent: palette.turquoise,
  highlight: '#17302F',
  danger: '#E06767',
  people: palette.peopleOnDark,
};

export const gaps = { xs: 4, s: 8, m: 12, l: 16, panel: 20, xl: 24, xxl: 32 };
export const corners = { panel: 12, block: 16, sheet: 20, pill: 999 };

export const MIN_TARGET = 44;
export const MOTION_MS = 280;
export const TITLE_FONT = 'Comfortaa-Bold';

export const typeScale = {
  brand: { fontFamily: TITLE_FONT, fontSize: 40 },
  title: { fontFamily: TITLE_FONT, fontSize: 28 },
  longTitle: { fontFamily: TITLE_FONT, fontSize: 22 },
  heading: { fontFamily: TITLE_FONT, fontSize: 18 },
  button: { fontFamily: TITLE_FONT, fontSize: 16 },
  body: { fontSize: 16 },
  strong: { fontSize: 16, fontWeight: '700' },
  supporting: { fontSize: 14 },
  chip: { fontSize: 14, fontWeight: '700' },
  caption: { fontSize: 13 },
  count: { fontSize: 16, fontWeight: '700', fontVariant: ['tabular-nums'] },
  figure: { fontSize: 20, fontWeight: '700', fontVariant: ['tabular-nums'] },
  hero: { fontSize: 48, fontWeight: '700', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;
