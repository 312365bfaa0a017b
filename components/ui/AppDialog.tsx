import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Dialog } from 'react-native-paper';

import { layoutStyles } from '@/lib/theme/layout-styles';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { RADII, SPACING } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';

/** A dialog that is open while it is mounted. It stays above the keyboard and scrolls if too tall. */
export function AppDialog({ title, onClose, children }: ModalLayerProps): ReactElement {
  const styles = useStyles();
  return (
    <ModalLayer title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <View style={layoutStyles.fill}>
          <Dialog visible onDismiss={onClose} style={styles.dialog}>
            <ScrollView
              style={styles.scrollView}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              <AppText variant="figure" role="heading">
                {title}
              </AppText>
              {children}
            </ScrollView>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((theme) => ({
  dialog: {
    // On iOS, Paper applies maxHeight to an inner view, so any value below 100% cuts off the content.
    maxHeight: '100%',
    flexShrink: 1,
    marginVertical: SPACING.screen,
    marginHorizontal: SPACING.screen,
    borderRadius: RADII.overlay,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  // Overrides the top margin that Paper's Dialog adds to its first child.
  scrollView: { flexGrow: 0, marginTop: 0 },
  content: { gap: SPACING.card, padding: 20 },
}));
