export type ColorScheme = 'light' | 'dark';
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'accent' | 'neutral';

type ToneColors = {
  /** Has a contrast ratio of at least 4.5 on `tint`, `card` and `background`. */
  text: string;
  tint: string;
  /** For bars and charts only; its contrast is insufficient for text. */
  graphic: string;
};

export type Theme = {
  colorScheme: ColorScheme;
  background: string;
  card: string;
  border: string;
  inputOutline: string;
  text: string;
  textOnFill: string;
  searchHighlight: string;
  backdrop: string;
  tones: Record<Tone, ToneColors>;
};

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    background: '#F8F9FB',
    card: '#FFFFFF',
    border: '#E5E7EB',
    inputOutline: '#8A8F98',
    text: '#1E1E1E',
    textOnFill: '#FFFFFF',
    searchHighlight: '#FDE68A',
    backdrop: 'rgba(15, 15, 15, 0.5)',
    tones: {
      primary: { text: '#2F7559', tint: '#E5F3EE', graphic: '#4F9D7E' },
      success: { text: '#15803D', tint: '#DCFCE7', graphic: '#22C55E' },
      warning: { text: '#A84D08', tint: '#FEF3C7', graphic: '#F59E0B' },
      danger: { text: '#B91C1C', tint: '#FEE2E2', graphic: '#EF4444' },
      info: { text: '#1D4ED8', tint: '#DBEAFE', graphic: '#3B82F6' },
      accent: { text: '#55599B', tint: '#E9EAF6', graphic: '#8488C4' },
      neutral: { text: '#666666', tint: '#F5F5F5', graphic: '#8A8F98' },
    },
  },
  dark: {
    colorScheme: 'dark',
    background: '#0F0F0F',
    card: '#181818',
    border: '#3A3A3A',
    inputOutline: '#6B6B6B',
    text: '#FAFAFA',
    textOnFill: '#0F0F0F',
    searchHighlight: '#6B4A0E',
    backdrop: 'rgba(0, 0, 0, 0.7)',
    tones: {
      primary: { text: '#6DBB9B', tint: '#1A3C2E', graphic: '#4F9D7E' },
      success: { text: '#22C55E', tint: '#1E3C28', graphic: '#22C55E' },
      warning: { text: '#F59E0B', tint: '#3C2D0F', graphic: '#F59E0B' },
      danger: { text: '#F87171', tint: '#3C1010', graphic: '#EF4444' },
      info: { text: '#60A5FA', tint: '#192841', graphic: '#3B82F6' },
      accent: { text: '#B3B6E0', tint: '#2A2B47', graphic: '#8488C4' },
      neutral: { text: '#A3A3A3', tint: '#272727', graphic: '#6B6B6B' },
    },
  },
};
