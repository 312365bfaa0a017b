import type { ReactElement } from 'react';

import { createThemedStyles } from '@/lib/theme/theme-context';
import { RADII } from '@/lib/theme/tokens';
import type { IconName } from '@/types/presentation';

import { RowContent } from './ListRow';
import { ScalePressable } from './ScalePressable';

type DashedAddCardProps = { title: string; message: string; onPress: () => void; icon: IconName };

/** The empty state of a section, or the last item of a list. */
export function DashedAddCard({ title, message, onPress, icon }: DashedAddCardProps): ReactElement {
  const styles = useStyles();
  return (
    <ScalePressable
      accessibilityLabel={title}
      accessibilityHint={message}
      onPress={onPress}
      style={styles.card}
    >
      <RowContent icon={icon} title={title} subtitle={message} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    paddingVertical: 2,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.inputOutline,
  },
}));
