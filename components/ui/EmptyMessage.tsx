import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/types/presentation';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { IconChip } from './IconChip';

type EmptyMessageProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons that resolve the state. */
  children?: ReactNode;
};

export function EmptyMessage({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: EmptyMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconChip icon={icon} tone={tone} isLarge />
      <View style={styles.text}>
        <AppText variant="figure" role="heading" isCentered>
          {title}
        </AppText>
        <AppText tone="neutral" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

export function NoMatchesMessage({ onClearFilters }: { onClearFilters: () => void }): ReactElement {
  return (
    <EmptyMessage
      icon="text-search"
      tone="accent"
      title="No matches"
      message="Try fewer words, or clear the filters."
    >
      <AppButton label="Clear filters" variant="tonal" onPress={onClearFilters} />
    </EmptyMessage>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 18, paddingHorizontal: 8, paddingVertical: 44 },
  text: { alignSelf: 'stretch', gap: 6 },
  buttons: { gap: 10, minWidth: 200, maxWidth: '100%' },
});
