import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import { createThemedStyles, useTheme } from '@/lib/theme/theme-context';

type ProgressTrackProps = { valuePct: number; tone?: Tone };

/** Decorative: adjacent text must state the value. */
export function ProgressTrack({ valuePct, tone = 'primary' }: ProgressTrackProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View
        style={[styles.track, { width: `${Math.min(valuePct, 100)}%`, backgroundColor: tones[tone].graphic }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: theme.tones.neutral.tint },
}));
