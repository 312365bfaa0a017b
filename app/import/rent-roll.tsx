import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RentRollImportScreen } from '@/components/csv-import/CsvImportScreen';

export default function RentRollImportRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <RentRollImportScreen buildingId={buildingId} />;
}
