import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layout-styles';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { RADII } from '@/lib/theme/tokens';
import type { IconName } from '@/types/presentation';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';
import { useIsLayoutStacked } from './TextScaleProvider';

type TileAction = { label: string; icon: IconName; onPress: () => void };

/** A row of equally wide buttons, each with an icon above its label. */
export function ActionTiles({ actions }: { actions: readonly TileAction[] }): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLayoutStacked();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {actions.map(({ label, icon, onPress }) => (
        <ScalePressable
          key={label}
          accessibilityLabel={label}
          onPress={onPress}
          style={[styles.tile, isStacked ? layoutStyles.row : layoutStyles.fill]}
        >
          <AppIcon name={icon} tone="primary" />
          <AppText variant="secondary" isBold isCentered tone="primary">
            {label}
          </AppText>
        </ScalePressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { gap: 8 },
  row: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
}));
