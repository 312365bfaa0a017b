import { MAX_MONEY } from '@/lib/constants/limits';
import { rebuildRentSequence } from '@/lib/domain/rent';
import type { TenancyPeriod } from '@/lib/domain/tenancy';
import { buildLinkedEvents } from '@/lib/domain/tenancy-events';
import { addDaysToDate, addMonthsToDate } from '@/lib/utils/dates';
import type { IsoDate } from '@/types/common';
import type { UnitStatus } from '@/types/occupancy';
import type { RentChange, Tenancy } from '@/types/tenancy';
import type { Unit } from '@/types/unit';

import type { SampleContext } from './sample-context';
import { MOVE_OUT_REASONS, TENANT_SURNAMES } from './sample-text';

const LEASE_MONTH_COUNT = 24;

/** Adds tenancies back to `firstDate` such that the unit has `status` today. */
export function addTenancies(
  context: SampleContext,
  unit: Unit,
  status: UnitStatus,
  firstDate: IsoDate,
): void {
  const { today, pickInteger } = context;
  const endDates: Record<UnitStatus, IsoDate | null> = {
    occupied: null,
    leaving: addDaysToDate(today, pickInteger(20, 55)),
    reserved: addDaysToDate(today, -pickInteger(15, 60)),
    vacant: addDaysToDate(today, -pickInteger(15, 90)),
  };
  if (status === 'reserved')
    addTenancy(context, unit, { startDate: addDaysToDate(today, pickInteger(10, 40)), endDate: null });

  let endDate = endDates[status];
  while ((endDate ?? today) > firstDate) {
    const candidateDate = addDaysToDate(endDate ?? today, -pickInteger(endDate === null ? 30 : 400, 2400));
    const startDate = candidateDate < firstDate ? firstDate : candidateDate;
    addTenancy(context, unit, { startDate, endDate });
    endDate = addDaysToDate(startDate, -pickInteger(20, 170));
  }
}

function addTenancy(context: SampleContext, unit: Unit, period: TenancyPeriod): void {
  const { data, today, createId, pickInteger, pickItem } = context;
  const initialRent = unit.standardRent - pickInteger(0, 3) * 1000;
  const tenancy: Tenancy = {
    ...period,
    id: createId(),
    unitId: unit.id,
    rent: initialRent,
    commonFee: 3000,
    deposit: initialRent,
    moveOutReason: period.endDate === null ? null : pickItem(MOVE_OUT_REASONS),
    tenantName: pickItem(TENANT_SURNAMES),
  };

  const changes: Omit<RentChange, 'oldRent'>[] = [];
  let newRent = initialRent;
  let effectiveDate = addMonthsToDate(period.startDate, LEASE_MONTH_COUNT);
  while (effectiveDate <= (period.endDate ?? addMonthsToDate(today, 1))) {
    newRent = Math.min(newRent + pickItem([-1000, 1000, 2000]), MAX_MONEY);
    changes.push({ id: createId(), tenancyId: tenancy.id, effectiveDate, newRent });
    effectiveDate = addMonthsToDate(effectiveDate, LEASE_MONTH_COUNT * pickInteger(1, 2));
  }

  const history = rebuildRentSequence(tenancy, initialRent, changes);
  data.tenancies.push(history.tenancy);
  data.rentChanges.push(...history.rentChanges);
  data.events.push(
    ...buildLinkedEvents({ ...history, buildingId: unit.buildingId, moveInNotes: null }, [], createId),
  );
}
