import type { IconName } from '@/types/presentation';
import type { ThemeMode } from '@/types/settings';

export const THEME_MODE_METADATA: Record<ThemeMode, { label: string; icon: IconName }> = {
  system: { label: 'System', icon: 'cellphone' },
  light: { label: 'Light', icon: 'white-balance-sunny' },
  dark: { label: 'Dark', icon: 'weather-night' },
};
