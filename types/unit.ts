export type UnitInput = {
  label: string;
  layout: string | null;
  areaM2: number | null;
  standardRent: number;
};

export type Unit = UnitInput & { id: string; buildingId: string };

/** The values from which several units are generated. */
export type UnitBatchInput = Omit<UnitInput, 'label'> & { floorCount: number; unitsPerFloor: number };
