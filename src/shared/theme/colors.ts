import type { Grade } from '../../../server/contract/catalogRows';

const NAVY = '#1D1A49';
const WHITE = '#FFFFFF';

/** Colours that are the same in both themes. */
const fixedColors = {
  onHeader: WHITE,
  onHeaderSecondary: '#DEDBFA',
  /** A control over the header or the camera. */
  overlayControl: '#FFFFFF2E',
  cameraBackground: '#201F2C',
  cameraMask: '#14131DB8',
  star: '#FFB23E',
  searchHit: '#FFE58A',
  currentSearchHit: '#FFB23E',
  onSearchHit: NAVY,
  destructive: '#C9252F',
  onDestructive: WHITE,
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F7F6FB',
  surface: WHITE,
  surfaceMuted: '#F1F0F9',
  border: '#E8E7F2',
  tableBorder: '#B9B6D3',
  text: NAVY,
  textSecondary: '#625F87',
  accent: '#1568C9',
  onAccent: WHITE,
  accentTint: '#E6F1FD',
  header: '#4B3FC9',
  logo: '#4B3FC9',
  danger: '#B3202B',
  dangerTint: '#FDECEC',
  warning: '#8A4B00',
  warningTint: '#FFF2E0',
  starOutline: '#C26A00',
  toast: NAVY,
  onToast: WHITE,
  toastAction: '#7DB9FF',
  shadow: '#1D1A491F',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#110F26',
  surface: '#1D1B38',
  surfaceMuted: '#29264A',
  border: '#35325A',
  tableBorder: '#5A5688',
  text: '#F4F3FC',
  textSecondary: '#A9A7C9',
  accent: '#7DB9FF',
  onAccent: '#110F26',
  accentTint: '#1C2F55',
  header: '#322A8C',
  logo: '#B4ADFF',
  danger: '#FF9CA1',
  dangerTint: '#401C30',
  warning: '#FFC57A',
  warningTint: '#3A2A24',
  starOutline: '#FFB23E',
  toast: '#F4F3FC',
  onToast: NAVY,
  toastAction: '#1568C9',
  shadow: '#00000052',
};

export const gradeColors: Record<Grade, { background: string; text: string }> = {
  A: { background: '#0B7F5B', text: WHITE },
  B: { background: '#A5CE3A', text: NAVY },
  C: { background: '#FFB23E', text: NAVY },
  D: { background: '#C2410C', text: WHITE },
};

/** The foreground and background of tinted parts. `danger` is for safety alerts only. */
export const tones = {
  accent: { foreground: 'accent', background: 'accentTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  surface: { foreground: 'textSecondary', background: 'surface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
