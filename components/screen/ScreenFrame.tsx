import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { useIsLayoutStacked } from '@/components/ui/TextScaleProvider';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { SPACING } from '@/lib/theme/tokens';

import { navigateBack } from './navigate-back';

const MAX_LARGE_TITLE_LENGTH = 36;

export type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** `HeaderButton` elements at the end of the top bar. */
  actions?: ReactNode;
  /** The first screen of a tab has no back button and displays its title in the top bar. */
  isTabRoot?: boolean;
};

type ScreenFrameProps = ScreenHeaderProps & {
  /** Whether `ScrollingTitle` has left the viewport. */
  isTitleHidden: boolean;
  children: ReactNode;
};

/** The safe area and the fixed top bar of every screen. */
export function ScreenFrame({
  title,
  subtitle,
  actions,
  isTabRoot,
  isTitleHidden,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isTitleFixed = useIsTitleFixed(isTabRoot);
  return (
    <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[layoutStyles.row, styles.topBar]}>
        {!isTabRoot && <HeaderButton icon="arrow-left" accessibilityLabel="Back" onPress={navigateBack} />}
        <View style={layoutStyles.fill}>
          {isTitleFixed && <TitleBlock title={title} subtitle={subtitle} />}
          {!isTitleFixed && isTitleHidden && (
            <AppText variant="section" numberOfLines={1} style={styles.compactTitle}>
              {title}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** The first item of a screen's scroll content. It is empty when the top bar displays the title. */
export function ScrollingTitle({ title, subtitle, isTabRoot }: ScreenHeaderProps): ReactElement | null {
  return useIsTitleFixed(isTabRoot) ? null : <TitleBlock title={title} subtitle={subtitle} />;
}

// With large text the title does not fit beside the actions.
function useIsTitleFixed(isTabRoot = false): boolean {
  return !useIsLayoutStacked() && isTabRoot;
}

function TitleBlock({ title, subtitle }: ScreenHeaderProps): ReactElement {
  return (
    <View>
      <AppText variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'figure' : 'title'} role="heading">
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="secondary" tone="neutral">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: { flex: 1, backgroundColor: theme.background },
  topBar: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.gap, paddingBottom: SPACING.inline },
  compactTitle: { paddingLeft: 4 },
}));
