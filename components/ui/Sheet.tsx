import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/lib/theme/layout-styles';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { RADII, SHADOWS, SPACING } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { InlineIconButton } from './InlineIconButton';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';

const ANIMATION_CONFIG = { duration: 220 };

/** A bottom sheet that is open while it is mounted. `onClose` must unmount it. */
export function Sheet({ title, onClose, children }: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer title={title} onClose={onClose}>
      <BottomSheet
        enablePanDownToClose
        // A pan on the content would capture the drags of the iOS date picker's wheels.
        enableContentPanningGesture={false}
        onClose={onClose}
        topInset={insets.top + SPACING.screen}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        // By default the sheet is one accessibility element, which hides its controls from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.screen }]}>
            <View style={styles.header}>
              <AppText variant="figure" role="heading" style={layoutStyles.fill}>
                {title}
              </AppText>
              <InlineIconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalLayer>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((theme) => ({
  background: {
    borderTopLeftRadius: RADII.overlay,
    borderTopRightRadius: RADII.overlay,
    borderTopWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.background,
    boxShadow: SHADOWS.overlay,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 12,
    marginBottom: 6,
    borderRadius: 2,
    backgroundColor: theme.inputOutline,
  },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.inline, marginBottom: -6 },
}));
