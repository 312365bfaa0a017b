import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { Overlay } from './OverlayHost';

export type ModalLayerProps = { title: string; onClose: () => void; children: ReactNode };

/** A full-screen overlay that Android's back button and VoiceOver's escape gesture close. */
export function ModalLayer({ title, onClose, children }: ModalLayerProps): ReactElement {
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  return (
    <Overlay>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Overlay>
  );
}
