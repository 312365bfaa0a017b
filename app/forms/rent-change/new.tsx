import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewRentChangeScreen } from '@/components/tenancies/RentChangeScreen';

export default function NewRentChangeRoute(): ReactElement {
  const { tenancyId } = useLocalSearchParams<{ tenancyId: string }>();
  return <NewRentChangeScreen tenancyId={tenancyId} />;
}
