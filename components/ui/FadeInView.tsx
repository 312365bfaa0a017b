import type { ReactElement, ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { layoutStyles } from '@/lib/theme/layout-styles';

const FADE_IN_ANIMATION = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 8 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: '180ms',
  animationTimingFunction: 'ease-out',
} as const;

/** Animates once, on mount. It wraps a whole scroll container, so recycled rows never animate. */
export function FadeInView({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[layoutStyles.fill, !isMotionReduced && FADE_IN_ANIMATION]}>
      {children}
    </Animated.View>
  );
}
