import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditMoveInScreen } from '@/components/tenancies/EditMoveInScreen';

export default function EditMoveInRoute(): ReactElement {
  const { tenancyId } = useLocalSearchParams<{ tenancyId: string }>();
  return <EditMoveInScreen tenancyId={tenancyId} />;
}
