import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Tone } from '@/lib/theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** The display attributes of one enum value. */
export type EnumMetadata = { label: string; icon: IconName; tone: Tone };

export type SelectOption<Value> = { value: Value; label: string; description?: string; icon?: IconName };
