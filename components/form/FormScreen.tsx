import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { ScreenFrame, type ScreenHeaderProps, ScrollingTitle } from '@/components/screen/ScreenFrame';
import { useScreenScroll } from '@/components/screen/use-screen-scroll';
import { AppButton } from '@/components/ui/AppButton';
import { FadeInView } from '@/components/ui/FadeInView';
import { FlexibleRow } from '@/components/ui/FlexibleRow';
import { useIsLayoutStacked } from '@/components/ui/TextScaleProvider';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { SPACING } from '@/lib/theme/tokens';

import { ignoreDoubleTap } from './double-tap-guard';
import type { FieldRefs } from './field-registry';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import type { EntityForm } from './use-entity-form';
import { type SaveHandler, useFormSubmission } from './use-form-submission';

// The space for a hint or error between the focused input and the footer.
const FOCUSED_INPUT_MARGIN = 48;

type FormScreenProps<Input> = ScreenHeaderProps & {
  form: EntityForm<Input>;
  onSave: SaveHandler<Input>;
  /** A second submit button, such as "Save and add another". */
  secondaryAction?: { label: string; onSave: SaveHandler<Input> };
  /** Content beside the Save button, which stays visible above the keyboard. */
  footerContent?: ReactNode;
  children: ReactNode;
};

export function FormScreen<Input>({
  form,
  onSave,
  secondaryAction,
  footerContent,
  children,
  ...headerProps
}: FormScreenProps<Input>): ReactElement {
  const insets = useSafeAreaInsets();
  const isStacked = useIsLayoutStacked();
  const { isTitleHidden, scrollProps } = useScreenScroll();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  function scrollToField({ containerRef }: FieldRefs): void {
    if (contentRef.current === null) return;
    containerRef.current?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(top - SPACING.screen, 0) });
    });
  }

  const { isSubmitting, submitForm } = useFormSubmission(form, scrollToField);
  const secondaryButton = secondaryAction && (
    <AppButton
      label={secondaryAction.label}
      variant="tonal"
      onPress={() => ignoreDoubleTap(form, () => submitForm(secondaryAction.onSave))}
    />
  );

  return (
    <ScreenFrame {...headerProps} isTitleHidden={isTitleHidden}>
      <UnsavedChangesGuard form={form} />
      <FadeInView>
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          {...scrollProps}
          bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        >
          <View ref={contentRef} collapsable={false} style={layoutStyles.stack}>
            <ScrollingTitle {...headerProps} />
            {children}
            {/* With large text, a footer of two buttons would leave no space above the keyboard. */}
            {isStacked && secondaryButton}
          </View>
        </KeyboardAwareScrollView>
      </FadeInView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <FlexibleRow>
            {footerContent}
            {!isStacked && secondaryButton}
            <AppButton label="Save" isBusy={isSubmitting} onPress={() => submitForm(onSave)} />
          </FlexibleRow>
        </ScreenFooter>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}
