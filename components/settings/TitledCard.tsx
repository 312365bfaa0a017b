import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DividedCard } from '@/components/ui/AppCard';
import { GroupHeading } from '@/components/ui/GroupHeading';

export function TitledCard({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <GroupHeading title={title} />
      <DividedCard>{children}</DividedCard>
    </View>
  );
}
