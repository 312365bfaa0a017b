import {
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { toast } from 'sonner-native';

import { layoutStyles } from '@/lib/theme/layout-styles';
import { createRequiredContext } from '@/lib/utils/required-context';

const [SetOverlayCountContext, useSetOverlayCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('SetOverlayCountContext');

/** Renders each `Overlay` above `children`, which are hidden from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View
          collapsable={false}
          style={layoutStyles.fill}
          accessibilityElementsHidden={overlayCount > 0}
          importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

/** Renders `children` in `OverlayHost`, so they can read only the contexts provided above it. */
export function Overlay({ children }: { children: ReactNode }): ReactElement {
  const setOverlayCount = useSetOverlayCount();
  useEffect(() => {
    // Either would cover the overlay.
    Keyboard.dismiss();
    toast.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
  return <Portal>{children}</Portal>;
}
