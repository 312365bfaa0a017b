import type { ReactElement } from 'react';

import { RecentEventsSection } from '@/components/events/RecentEventsSection';
import { QueryBoundary } from '@/components/screen/QueryBoundary';
import { Screen } from '@/components/screen/Screen';
import { ActionTiles } from '@/components/ui/ActionTiles';
import { type Fact, FactList } from '@/components/ui/FactList';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { NotesCard } from '@/components/ui/NotesCard';
import { Section } from '@/components/ui/Section';
import { formatUnitName } from '@/components/units/unit-text';
import { EQUIPMENT_CATEGORY_METADATA } from '@/lib/constants/equipment-metadata';
import { useEquipmentDetail } from '@/lib/hooks/use-equipment';
import { type MoneyFormatter, useMoneyFormatter } from '@/lib/hooks/use-settings';
import { formatDate } from '@/lib/utils/format-date';
import { formatCount } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import type { EquipmentDetail } from '@/types/equipment';

import { openEquipmentForm, openMaintenanceForm } from './equipment-routes';
import { formatEquipmentName } from './equipment-text';
import { EquipmentStatusCard } from './EquipmentStatusCard';

export function EquipmentDetailScreen({ equipmentId }: { equipmentId: string }): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <QueryBoundary query={useEquipmentDetail(equipmentId)} title="Equipment" subject="this equipment">
      {(equipment) => (
        <Screen
          title={equipment.name}
          subtitle={joinDetails(
            equipment.buildingName,
            equipment.unitLabel && formatUnitName({ label: equipment.unitLabel }),
          )}
          actions={
            <HeaderButton
              icon="pencil-outline"
              accessibilityLabel="Edit equipment"
              onPress={() => openEquipmentForm(equipmentId, 'detail')}
            />
          }
        >
          <EquipmentStatusCard equipment={equipment} />
          <ActionTiles
            actions={[
              {
                label: 'Log inspection',
                icon: 'clipboard-check-outline',
                onPress: () => openMaintenanceForm(equipment, 'inspection'),
              },
              {
                label: 'Log repair',
                icon: 'wrench-outline',
                onPress: () => openMaintenanceForm(equipment, 'repair'),
              },
            ]}
          />
          <Section title="Details">
            <FactList facts={listFacts(equipment, formatMoney)} />
          </Section>
          <NotesCard notes={equipment.notes} />
          <RecentEventsSection
            scope={{ buildingId: equipment.buildingId, equipmentId }}
            scopeName={joinDetails(equipment.buildingName, formatEquipmentName(equipment))}
          />
        </Screen>
      )}
    </QueryBoundary>
  );
}

function listFacts(equipment: EquipmentDetail, formatMoney: MoneyFormatter): Fact[] {
  const {
    installedDate,
    lastReplacedDate,
    lastInspectedDate,
    inspectionCycleMonths,
    expectedLifeYears,
    replacementCost,
  } = equipment;
  return [
    { label: 'Category', value: EQUIPMENT_CATEGORY_METADATA[equipment.category].label },
    { label: 'Installed', value: installedDate && formatDate(installedDate) },
    { label: 'Last replaced', value: lastReplacedDate && formatDate(lastReplacedDate) },
    {
      label: 'Expected life',
      value: expectedLifeYears === null ? null : formatCount(expectedLifeYears, 'year'),
    },
    { label: 'Last inspected', value: lastInspectedDate && formatDate(lastInspectedDate) },
    {
      label: 'Inspection cycle',
      value: inspectionCycleMonths === null ? null : formatCount(inspectionCycleMonths, 'month'),
    },
    { label: 'Replacement cost', value: replacementCost === null ? null : formatMoney(replacementCost) },
  ];
}
