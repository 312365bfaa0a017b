import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { GlossaryHelpButton } from '@/components/glossary/GlossaryHelpButton';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { RADII, SPACING } from '@/lib/theme/tokens';
import type { FigureTermId } from '@/types/glossary';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';
import { TextButton } from './TextButton';

/** A control whose visible label is fixed. `accessibilityLabel` distinguishes it from other sections. */
type SectionAction = { accessibilityLabel: string; onPress: () => void };

type SectionProps = {
  title: string;
  /** A count or short qualifier beside the title. */
  detail?: string;
  /** Adds a button beside the title that opens this glossary entry. */
  termId?: FigureTermId;
  seeAllAction?: SectionAction;
  addAction?: SectionAction;
  children?: ReactNode;
};

export function Section({
  title,
  detail,
  termId,
  seeAllAction,
  addAction,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={[layoutStyles.spreadRow, styles.heading]}>
        <View style={styles.titleRow}>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="secondary" tone="neutral">
              {detail}
            </AppText>
          )}
        </View>
        <View style={layoutStyles.wrapRow}>
          {termId && (
            <View style={styles.helpButton}>
              <GlossaryHelpButton termId={termId} figureLabel={title} />
            </View>
          )}
          {seeAllAction && <TextButton label="See all" {...seeAllAction} />}
          {addAction && (
            <ScalePressable {...addAction}>
              <View style={styles.addButton}>
                <AppIcon name="plus" size={17} tone="primary" />
                <AppText variant="label" tone="primary">
                  Add
                </AppText>
              </View>
            </ScalePressable>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  section: { gap: 4 },
  heading: { minHeight: 40, alignContent: 'center' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    paddingVertical: 6,
    columnGap: SPACING.inline,
  },
  helpButton: { paddingRight: SPACING.card },
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: 34,
    paddingLeft: 10,
    paddingRight: 12,
    borderRadius: RADII.control,
    backgroundColor: theme.tones.primary.tint,
  },
}));
