import type { ReactElement } from 'react';

import { createThemedStyles, useTheme } from '@/lib/theme/theme-context';
import type { IconName } from '@/types/presentation';

import { AppIcon } from './AppIcon';
import { ScalePressable } from './ScalePressable';

type HeaderButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  isPrimary?: boolean;
};

export function HeaderButton({
  icon,
  accessibilityLabel,
  onPress,
  isPrimary,
}: HeaderButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <ScalePressable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <AppIcon name={icon} size={22} color={isPrimary ? theme.textOnFill : theme.text} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    alignItems: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  primary: { borderColor: theme.tones.primary.text, backgroundColor: theme.tones.primary.text },
}));
