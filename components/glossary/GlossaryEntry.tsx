import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DividedCard } from '@/components/ui/AppCard';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { findGlossaryTerm } from '@/lib/domain/glossary';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { RADII, SPACING } from '@/lib/theme/tokens';
import type { GlossaryTerm } from '@/types/glossary';
import type { IconName } from '@/types/presentation';

type GlossaryEntryProps = { entry: GlossaryTerm; onSelectRelated: (termId: string) => void };

/** The body of an entry, shared by its screen and by the sheet that a figure's help button opens. */
export function GlossaryEntry({ entry, onSelectRelated }: GlossaryEntryProps): ReactElement {
  const styles = useStyles();
  const relatedTerms = entry.relatedIds.flatMap((termId) => findGlossaryTerm(termId) ?? []);
  return (
    <>
      <DividedCard>
        <AppText selectable style={layoutStyles.cardSection}>
          {entry.definition}
        </AppText>
        {entry.formula !== undefined && (
          <View style={layoutStyles.cardSection}>
            <PartHeading icon="function-variant" title="Formula" />
            <View style={styles.formula}>
              <AppText isBold tone="primary">
                {entry.formula}
              </AppText>
            </View>
          </View>
        )}
        {entry.example !== undefined && (
          <View style={layoutStyles.cardSection}>
            <PartHeading icon="lightbulb-outline" title="Worked example" />
            <AppText>{entry.example}</AppText>
          </View>
        )}
      </DividedCard>
      <View>
        <GroupHeading title="Related terms" />
        <View style={layoutStyles.wrapRow}>
          {relatedTerms.map(({ id, term }) => (
            <ChoiceChip key={id} label={term} onPress={() => onSelectRelated(id)} />
          ))}
        </View>
      </View>
    </>
  );
}

function PartHeading({ icon, title }: { icon: IconName; title: string }): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <AppIcon name={icon} size={18} tone="neutral" />
      <AppText variant="label" tone="neutral" role="heading">
        {title}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  formula: { padding: SPACING.gap, borderRadius: RADII.control, backgroundColor: theme.tones.primary.tint },
}));
