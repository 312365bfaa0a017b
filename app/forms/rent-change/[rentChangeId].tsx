import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditRentChangeScreen } from '@/components/tenancies/RentChangeScreen';

export default function EditRentChangeRoute(): ReactElement {
  const { rentChangeId } = useLocalSearchParams<{ rentChangeId: string }>();
  return <EditRentChangeScreen rentChangeId={rentChangeId} />;
}
