import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { layoutStyles } from '@/lib/theme/layout-styles';

/** Keeps `footer`, if any, visible below a scrolling screen. */
export function FooterLayout({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View style={layoutStyles.fill}>
      {children}
      {Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}
