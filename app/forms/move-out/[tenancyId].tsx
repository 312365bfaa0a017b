import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MoveOutScreen } from '@/components/tenancies/MoveOutScreen';

export default function MoveOutRoute(): ReactElement {
  const { tenancyId } = useLocalSearchParams<{ tenancyId: string }>();
  return <MoveOutScreen tenancyId={tenancyId} />;
}
