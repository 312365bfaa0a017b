import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/Screen';
import { AppButton } from '@/components/ui/AppButton';
import { EmptyMessage } from '@/components/ui/EmptyMessage';

export function UnknownRouteScreen(): ReactElement {
  return (
    <Screen title="Page not found">
      <EmptyMessage
        icon="map-marker-question-outline"
        tone="accent"
        title="This link leads nowhere"
        message="Your notebook has no such page."
      >
        <AppButton label="Go to Buildings" onPress={() => router.dismissTo('/buildings')} />
      </EmptyMessage>
    </Screen>
  );
}
