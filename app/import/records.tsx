import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EventImportScreen } from '@/components/csv-import/CsvImportScreen';

export default function EventImportRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId?: string }>();
  return <EventImportScreen defaultBuildingId={buildingId} />;
}
