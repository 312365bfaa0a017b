import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING, TEXT_VARIANTS } from '@/lib/theme/tokens';

import { AppText } from './AppText';

// The window width, divided by the text scale, below which a row cannot fit text beside a value.
const MIN_ROW_LAYOUT_WIDTH = 290;

const TextScaleContext = createContext(1);
const WindowWidthContext = createContext(Infinity);

/**
 * Provides the ratio of rendered to nominal body text size. It is measured because Android 14 and later
 * scale text non-linearly, so the rendered size is not `fontScale` times the nominal size.
 */
export function TextScaleProvider({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [textScale, setTextScale] = useState(fontScale);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setTextScale(Math.round(nativeEvent.layout.height) / TEXT_VARIANTS.body.fontSize);
  }

  return (
    <TextScaleContext value={Math.max(textScale, 1)}>
      <AppText aria-hidden style={styles.probe} onLayout={handleLayout}>
        {'\u00a0'}
      </AppText>
      <WindowWidthContext value={width}>{children}</WindowWidthContext>
    </TextScaleContext>
  );
}

export function useTextScale(): number {
  return use(TextScaleContext);
}

/** Returns whether content that is normally side by side must be stacked vertically. */
export function useIsLayoutStacked(): boolean {
  return use(WindowWidthContext) / useTextScale() < MIN_ROW_LAYOUT_WIDTH;
}

/** Returns the width inside the border of a card that spans the screen. */
export function useCardWidth(): number {
  return use(WindowWidthContext) - 2 * (SPACING.screen + 1);
}

// A line height equal to the font size is scaled by the same factor as the font.
const styles = StyleSheet.create({
  probe: { position: 'absolute', lineHeight: TEXT_VARIANTS.body.fontSize },
});
