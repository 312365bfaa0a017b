import { type ReactElement, useState } from 'react';

import { ListScreen } from '@/components/screen/ListScreen';
import { CardSegment } from '@/components/ui/AppCard';
import { NoMatchesMessage } from '@/components/ui/EmptyMessage';
import { SearchBox } from '@/components/ui/SearchBox';
import { matchesSearchTerms, splitSearchTerms } from '@/lib/domain/search-text';
import type { BuildingEquipment } from '@/types/health';

import { buildEquipmentHeader } from './equipment-header';
import { formatEquipmentName } from './equipment-text';
import { EquipmentBoundary } from './EquipmentBoundary';
import { EquipmentRow } from './EquipmentRow';

export function EquipmentListScreen({ buildingId }: { buildingId: string }): ReactElement {
  return (
    <EquipmentBoundary buildingId={buildingId} title="Equipment">
      {(equipment) => <EquipmentList equipment={equipment} />}
    </EquipmentBoundary>
  );
}

function EquipmentList({ equipment: { building, items } }: { equipment: BuildingEquipment }): ReactElement {
  const [searchQuery, setSearchQuery] = useState('');
  const searchTerms = splitSearchTerms(searchQuery);
  const matches = items.filter((item) => matchesSearchTerms(formatEquipmentName(item), searchTerms));
  return (
    <ListScreen
      title="Equipment"
      {...buildEquipmentHeader(building, items.length)}
      header={<SearchBox label="Search equipment" value={searchQuery} onChangeText={setSearchQuery} />}
      data={matches}
      keyExtractor={({ id }) => id}
      emptyContent={<NoMatchesMessage onClearFilters={() => setSearchQuery('')} />}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
          <EquipmentRow item={item} />
        </CardSegment>
      )}
    />
  );
}
