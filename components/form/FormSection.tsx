import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppCard } from '@/components/ui/AppCard';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { SPACING } from '@/lib/theme/tokens';
import type { IconName } from '@/types/presentation';

type FormSectionProps = { title?: string; icon?: IconName; children: ReactNode };

export function FormSection({ title, icon, children }: FormSectionProps): ReactElement {
  return (
    <AppCard style={styles.card}>
      {title !== undefined && (
        <View style={layoutStyles.row}>
          {icon && <AppIcon name={icon} tone="neutral" />}
          <AppText isBold role="heading" style={layoutStyles.fill}>
            {title}
          </AppText>
        </View>
      )}
      {children}
    </AppCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.card } });
