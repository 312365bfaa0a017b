import type { ReactElement } from 'react';

import { FactList } from '@/components/ui/FactList';
import { NotesCard } from '@/components/ui/NotesCard';
import { Section } from '@/components/ui/Section';
import { OWNERSHIP_METADATA, STRUCTURE_METADATA } from '@/lib/constants/building-metadata';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { formatDate } from '@/lib/utils/format-date';
import type { Building } from '@/types/building';

export function BuildingFacts({ building }: { building: Building }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { purchaseDate, purchasePrice, acquisitionCosts, soldDate } = building;
  return (
    <>
      <Section title="About this building">
        <FactList
          facts={[
            { label: 'Address', value: building.address },
            { label: 'Structure', value: STRUCTURE_METADATA[building.structure].longLabel },
            { label: 'Year built', value: building.yearBuilt?.toString() ?? null },
            { label: 'Floors', value: building.floors?.toString() ?? null },
            { label: 'Ownership', value: OWNERSHIP_METADATA[building.ownershipStatus].label },
            { label: 'Purchase date', value: purchaseDate && formatDate(purchaseDate) },
            { label: 'Purchase price', value: purchasePrice === null ? null : formatMoney(purchasePrice) },
            {
              label: 'Acquisition costs',
              value: acquisitionCosts === null ? null : formatMoney(acquisitionCosts),
            },
            { label: 'Date sold', value: soldDate && formatDate(soldDate) },
          ]}
        />
      </Section>
      <NotesCard notes={building.notes} />
    </>
  );
}
