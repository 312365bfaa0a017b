import type { ReactElement } from 'react';

import { NoBuildingsMessage } from '@/components/buildings/NoBuildingsMessage';
import { QueryBoundary } from '@/components/screen/QueryBoundary';
import { Screen } from '@/components/screen/Screen';
import { useBuilding, useBuildings } from '@/lib/hooks/use-buildings';
import { useFileSelection } from '@/lib/hooks/use-csv-import';

import { type CsvImportProps, CsvPreviewScreen } from './CsvPreviewScreen';
import { IMPORT_TEXT } from './import-text';
import { ImportGuideScreen } from './ImportGuideScreen';

export function EventImportScreen({ defaultBuildingId }: { defaultBuildingId?: string }): ReactElement {
  const { title } = IMPORT_TEXT.events;
  return (
    <QueryBoundary query={useBuildings()} title={title} subject="your buildings">
      {(buildings) =>
        buildings.length === 0 ? (
          <Screen title={title}>
            <NoBuildingsMessage message="Every record belongs to a building." />
          </Screen>
        ) : (
          <CsvImportScreen
            target={{ kind: 'events', defaultBuildingId }}
            subtitle="From a spreadsheet saved as CSV"
            buildings={buildings}
          />
        )
      }
    </QueryBoundary>
  );
}

export function RentRollImportScreen({ buildingId }: { buildingId: string }): ReactElement {
  return (
    <QueryBoundary query={useBuilding(buildingId)} title={IMPORT_TEXT.rentRoll.title} subject="this building">
      {(building) => (
        <CsvImportScreen
          target={{ kind: 'rentRoll', buildingId }}
          subtitle={building.name}
          buildings={[building]}
        />
      )}
    </QueryBoundary>
  );
}

function CsvImportScreen(props: CsvImportProps): ReactElement {
  const { selection, pickFile } = useFileSelection();
  if (selection === null) {
    return <ImportGuideScreen kind={props.target.kind} subtitle={props.subtitle} onPickFile={pickFile} />;
  }
  // The key discards the options that were selected for the previous file.
  return <CsvPreviewScreen key={selection.id} {...props} selection={selection} onPickFile={pickFile} />;
}
