import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { Sheet } from '@/components/ui/Sheet';
import { useIsLayoutStacked } from '@/components/ui/TextScaleProvider';
import { findGlossaryTerm } from '@/lib/domain/glossary';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import type { FigureTermId } from '@/types/glossary';

import { GlossaryEntry } from './GlossaryEntry';

const ICON_SIZE = 16;

type GlossaryHelpButtonProps = { termId: FigureTermId; figureLabel: string };

export function GlossaryHelpButton({ termId, figureLabel }: GlossaryHelpButtonProps): ReactElement {
  const [openTermId, setOpenTermId] = useState<string | null>(null);
  const isStacked = useIsLayoutStacked();
  const entry = openTermId === null ? null : findGlossaryTerm(openTermId);
  return (
    <>
      <ScalePressable
        accessibilityLabel={`Explain ${figureLabel}`}
        onPress={() => setOpenTermId(termId)}
        style={[styles.button, isStacked && styles.stackedButton]}
      >
        <AppIcon name="help-circle-outline" size={ICON_SIZE} tone="neutral" />
      </ScalePressable>
      {entry && (
        <Sheet title={entry.term} onClose={() => setOpenTermId(null)}>
          <AppText tone="neutral">{entry.reading}</AppText>
          <GlossaryEntry entry={entry} onSelectRelated={setOpenTermId} />
        </Sheet>
      )}
    </>
  );
}

// The negative margin makes the full-size touch target occupy only the icon's size in the layout.
const styles = StyleSheet.create({
  button: { alignItems: 'center', margin: (ICON_SIZE - MIN_TOUCH_SIZE) / 2 },
  stackedButton: { marginHorizontal: -10 },
});
