import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { createThemedStyles, useTheme } from '@/lib/theme/theme-context';
import { RADII, TAB_BAR_CLEARANCE, TEXT_VARIANTS } from '@/lib/theme/tokens';

import { AppIcon } from './AppIcon';

const TOAST_DURATION_MS = 2200;

const TOAST_ICONS = {
  success: <AppIcon name="check-circle" tone="primary" />,
  error: <AppIcon name="alert-circle" tone="danger" />,
};

/** Displays toasts above the tab bar or a form's footer. They do not intercept touches. */
export function AppToaster(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toaster
        // The iOS window overlay is modal for VoiceOver. No screen is presented natively above this view.
        fullWindowOverlay={false}
        theme={useTheme().colorScheme}
        position="bottom-center"
        offset={useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE}
        duration={TOAST_DURATION_MS}
        visibleToasts={1}
        icons={TOAST_ICONS}
        toastOptions={{
          style: styles.toast,
          success: styles.success,
          loading: styles.success,
          error: styles.error,
          titleStyle: styles.title,
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ text, tones }) => ({
  layer: { pointerEvents: 'none' },
  toast: { borderRadius: RADII.card, borderWidth: 1, padding: 14 },
  success: { borderColor: tones.primary.text, backgroundColor: tones.primary.tint },
  error: { borderColor: tones.danger.text, backgroundColor: tones.danger.tint },
  title: { ...TEXT_VARIANTS.label, fontWeight: 'normal', color: text },
}));
