import type { ReactElement } from 'react';

import { createThemedStyles } from '@/lib/theme/theme-context';
import { RADII } from '@/lib/theme/tokens';

import { AppIcon } from './AppIcon';
import { InlineIconButton } from './InlineIconButton';
import { InputBox } from './InputBox';
import { useIsLayoutStacked } from './TextScaleProvider';

type SearchBoxProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchBox({ label, value, onChangeText }: SearchBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <InputBox
      accessibilityLabel={label}
      placeholder={useIsLayoutStacked() ? 'Search' : label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.box}
      leading={<AppIcon name="magnify" size={22} tone="neutral" />}
      trailing={
        value !== '' && (
          <InlineIconButton
            icon="close-circle"
            accessibilityLabel="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  box: { borderRadius: RADII.card, borderColor: theme.border, backgroundColor: theme.card },
}));
