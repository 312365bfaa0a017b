import { type ReactElement, useState } from 'react';

import { openEquipmentDetail, openEquipmentForm } from '@/components/equipment/equipment-routes';
import { formatEquipmentName } from '@/components/equipment/equipment-text';
import { EquipmentBoundary } from '@/components/equipment/EquipmentBoundary';
import {
  buildContentEntry,
  buildSectionEntries,
  SectionListScreen,
} from '@/components/screen/SectionListScreen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ValueRow } from '@/components/ui/ValueRow';
import { EQUIPMENT_CATEGORY_METADATA } from '@/lib/constants/equipment-metadata';
import { type ForecastField, forecastRepairs, listMissingForecastFields } from '@/lib/domain/repair-forecast';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { useToday } from '@/lib/hooks/use-today';
import { formatCount } from '@/lib/utils/format-number';
import { joinDetails, joinWithAnd } from '@/lib/utils/format-text';
import type { EquipmentDetail } from '@/types/equipment';
import type { BuildingEquipment } from '@/types/health';

import { ForecastCard } from './ForecastCard';

const PERIOD_OPTIONS = [
  { value: 10, label: '10 years' },
  { value: 30, label: '30 years' },
];

const FIELD_LABELS: Record<ForecastField, string> = {
  installedDate: 'installed date',
  expectedLifeYears: 'expected life',
  replacementCost: 'replacement cost',
};

export function ForecastScreen({ buildingId }: { buildingId: string }): ReactElement {
  return (
    <EquipmentBoundary buildingId={buildingId} title="Repair forecast">
      {(equipment) => <Forecast equipment={equipment} />}
    </EquipmentBoundary>
  );
}

function Forecast({ equipment: { building, items } }: { equipment: BuildingEquipment }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const [yearCount, setYearCount] = useState(10);
  const forecast = forecastRepairs(items, { today: useToday(), yearCount });
  const yearEntries = forecast.years.flatMap(({ year, totalCost, replacementItems }) =>
    buildSectionEntries({
      key: String(year),
      heading: <Section title={String(year)} detail={formatMoney(totalCost)} />,
      items: replacementItems,
      renderItem: (item) => <ReplacementRow item={item} />,
    }),
  );
  const excludedEntries = buildSectionEntries({
    key: 'excluded',
    heading: <Section title="Not included" detail={String(forecast.excludedItems.length)} />,
    items: forecast.excludedItems,
    renderItem: (item) => <ExcludedItemRow item={item} />,
  });

  return (
    <SectionListScreen
      title="Repair forecast"
      subtitle={joinDetails(building.name, 'replacements at today’s prices')}
      header={
        <SegmentedControl
          accessibilityLabel="Period"
          options={PERIOD_OPTIONS}
          value={yearCount}
          onChange={setYearCount}
        />
      }
      entries={[
        buildContentEntry('chart', <ForecastCard forecast={forecast} />),
        ...yearEntries,
        ...excludedEntries,
      ]}
    />
  );
}

function ReplacementRow({ item }: { item: EquipmentDetail }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { icon, tone } = EQUIPMENT_CATEGORY_METADATA[item.category];
  return (
    <ValueRow
      icon={icon}
      tone={tone}
      title={formatEquipmentName(item)}
      subtitle={`Lasts ${formatCount(item.expectedLifeYears ?? 0, 'year')}`}
      value={formatMoney(item.replacementCost)}
      onPress={() => openEquipmentDetail(item.id)}
    />
  );
}

function ExcludedItemRow({ item }: { item: EquipmentDetail }): ReactElement {
  const missingFields = listMissingForecastFields(item).map((field) => FIELD_LABELS[field]);
  return (
    <ValueRow
      icon={EQUIPMENT_CATEGORY_METADATA[item.category].icon}
      tone="neutral"
      title={formatEquipmentName(item)}
      subtitle={`Add its ${joinWithAnd(missingFields)}`}
      endIcon="pencil-outline"
      onPress={() => openEquipmentForm(item.id)}
    />
  );
}
