import type { LaneId } from '@/lib/score/lanes';

export const THEME_NAMES = ['dark', 'paper'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const ACCENT_NAMES = ['blue', 'violet', 'pink', 'orange', 'green', 'teal'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

export const ACCENT_COLORS: Record<AccentName, Record<ThemeName, HexColor>> = {
  blue: { dark: '#38A5FF', paper: '#0961BE' },
  violet: { dark: '#B78CFF', paper: '#6D3BD1' },
  pink: { dark: '#FF7EB6', paper: '#B8215F' },
  orange: { dark: '#FF9F43', paper: '#A14900' },
  green: { dark: '#5BD66F', paper: '#1B722D' },
  teal: { dark: '#3FD9C8', paper: '#066F64' },
};

export type HexColor = `#${string}`;

export type ThemeColors = {
  themeName: ThemeName;
  background: HexColor;
  surface: HexColor;
  surfaceRaised: HexColor;
  border: HexColor;
  label: HexColor;
  labelMuted: HexColor;
  primary: HexColor;
  /** Translucent fill behind `primary` text. */
  primaryTint: HexColor;
  /** Text and icons on a `primary` fill. */
  onPrimary: HexColor;
  perfect: HexColor;
  good: HexColor;
  miss: HexColor;
  lanes: Record<LaneId, HexColor>;
};

const BASE_COLORS: Record<ThemeName, Omit<ThemeColors, 'themeName' | 'primary' | 'primaryTint'>> = {
  dark: {
    background: '#040D14',
    surface: '#16202A',
    surfaceRaised: '#243140',
    border: '#2B3644',
    label: '#FFFFFF',
    labelMuted: '#A3AFBC',
    onPrimary: '#04121F',
    perfect: '#34D399',
    good: '#FFC53D',
    miss: '#FF6B6B',
    lanes: {
      crash: '#B78CFF',
      hihat: '#FFD60A',
      snare: '#FF5A5F',
      kick: '#FF9F43',
      tom1: '#3FD9C8',
      tom2: '#4DA8FF',
      tom3: '#5BD66F',
      ride: '#FF7EB6',
    },
  },
  paper: {
    background: '#F3EEE3',
    surface: '#FFFCF5',
    surfaceRaised: '#E7E0D0',
    border: '#DFD7C5',
    label: '#1D1A16',
    labelMuted: '#665F54',
    onPrimary: '#FFFFFF',
    perfect: '#0A7146',
    good: '#885A00',
    miss: '#BC2626',
    lanes: {
      crash: '#7442D6',
      hihat: '#786000',
      snare: '#BA252B',
      kick: '#A14A00',
      tom1: '#086F65',
      tom2: '#1162B7',
      tom3: '#1D722E',
      ride: '#B42867',
    },
  },
};

/** Returns the six-digit `color` with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(color: HexColor, opacity: number): HexColor {
  'worklet';
  const alpha = Math.round(opacity * 255).toString(16);
  return `#${color.slice(1, 7)}${alpha.padStart(2, '0')}`;
}

/** The lowest opacity of a floating surface at which its text stays readable over any artwork. */
export const FROSTED_SURFACE_OPACITY = 0.9;

/** The least opacity of the background over album art at which text stays readable on a white or a black cover. */
export const COVER_SCRIM_OPACITIES: Record<ThemeName, number> = { dark: 0.84, paper: 0.94 };

const TINT_OPACITIES: Record<ThemeName, number> = { dark: 0.14, paper: 0.09 };

/** Returns the fill behind text in `color`. It is opaque, so the contrast is the same over a glow or album art. */
export function getTintColor(color: HexColor, themeName: ThemeName): HexColor {
  const opacity = TINT_OPACITIES[themeName];
  // Each theme's tint then stands out from both its background and its surface.
  const base = BASE_COLORS[themeName][themeName === 'dark' ? 'surface' : 'background'];
  const channels = [1, 3, 5].map((index) => {
    const readChannel = (source: HexColor): number => parseInt(source.slice(index, index + 2), 16);
    const value = opacity * readChannel(color) + (1 - opacity) * readChannel(base);
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function createThemeColors(themeName: ThemeName, accentName: AccentName): ThemeColors {
  const primary = ACCENT_COLORS[accentName][themeName];
  const primaryTint = applyOpacity(primary, TINT_OPACITIES[themeName]);
  return { ...BASE_COLORS[themeName], themeName, primary, primaryTint };
}

/** Two-stop gradients for tiles and generated artwork. White text is readable from the midpoint onwards. */
export const GRADIENTS = {
  blue: ['#2F9BFF', '#1446B8'],
  red: ['#FF6B5E', '#9C1830'],
  teal: ['#1FB5A5', '#074E5A'],
  violet: ['#9D6BFF', '#4F2BC0'],
  orange: ['#F08A1E', '#802C04'],
  slate: ['#5C6B7C', '#2B3745'],
  pink: ['#FF7EB6', '#4A22C8'],
  green: ['#3DB45C', '#0A5535'],
} as const;

export type GradientName = keyof typeof GRADIENTS;
