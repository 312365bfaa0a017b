import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlossaryHelpButton } from '@/components/glossary/GlossaryHelpButton';
import { layoutStyles } from '@/lib/theme/layout-styles';
import type { FigureTermId } from '@/types/glossary';

import { AppText } from './AppText';

type FigureLabelProps = { label: string; termId?: FigureTermId; isProminent?: boolean };

/** The name of a figure, with a button that opens its glossary entry if `termId` is given. */
export function FigureLabel({ label, termId, isProminent }: FigureLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        variant={isProminent ? 'label' : 'secondary'}
        tone={isProminent ? undefined : 'neutral'}
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
      {termId && <GlossaryHelpButton termId={termId} figureLabel={label} />}
    </View>
  );
}

// zIndex keeps the button's overflowing touch area above the figure that follows the label.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%', zIndex: 1 },
});
