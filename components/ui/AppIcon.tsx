import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { Tone } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme-context';
import type { IconName } from '@/types/presentation';

import { useTextScale } from './TextScaleProvider';

// The largest scale at which an icon fits its 36 dp chip.
const MAX_ICON_SCALE = 1.35;

type AppIconProps = { name: IconName; size?: number; tone?: Tone; color?: string };

/** A decorative icon. The enclosing control or adjacent text provides the accessible name. */
export function AppIcon({ name, size = 20, tone, color }: AppIconProps): ReactElement {
  const theme = useTheme();
  const scaledSize = size * Math.min(useTextScale(), MAX_ICON_SCALE);
  const toneColor = tone ? theme.tones[tone].text : theme.text;
  return <MaterialCommunityIcons aria-hidden name={name} size={scaledSize} color={color ?? toneColor} />;
}
