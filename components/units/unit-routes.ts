import { router } from 'expo-router';

export function openUnitDetail(unitId: string): void {
  router.navigate(`/buildings/unit/${unitId}`);
}

export function openNewUnitForm(buildingId: string): void {
  router.navigate(`/forms/unit/new?buildingId=${buildingId}`);
}

export function getUnitBatchPath(buildingId: string): string {
  return `/forms/unit/batch?buildingId=${buildingId}`;
}
