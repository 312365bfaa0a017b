import type { IsoDate } from './common';

export const EVENT_TYPES = [
  'repair',
  'inspection',
  'contact',
  'move_in',
  'move_out',
  'rent_change',
  'other',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];
export type TenancyEventType = Extract<EventType, 'move_in' | 'move_out' | 'rent_change'>;

export const EVENT_STATUSES = ['done', 'open'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const COST_CATEGORIES = [
  'repairs',
  'taxes',
  'insurance',
  'management',
  'utilities',
  'advertising',
  'other',
] as const;
export type CostCategory = (typeof COST_CATEGORIES)[number];

export type EventInput = {
  buildingId: string;
  unitId: string | null;
  equipmentId: string | null;
  type: EventType;
  date: IsoDate;
  title: string;
  /** Null (not recorded) is distinct from 0. */
  cost: number | null;
  costCategory: CostCategory | null;
  counterpart: string | null;
  status: EventStatus;
  isReplacement: boolean;
  notes: string | null;
};

/** The values that are confirmed when an open event is marked done. */
export type EventCompletion = Pick<EventInput, 'date' | 'cost'>;

/** The Event entity, which the UI calls a record. The prefix avoids the global `Event` type. */
export type BuildingEvent = EventInput & {
  id: string;
  /** The id of the tenancy (move_in, move_out) or rent change that this event is derived from. */
  linkedId: string | null;
};

/** Criteria are combined with AND; an absent criterion matches every event. Dates are inclusive. */
export type EventFilter = {
  buildingId?: string;
  unitId?: string;
  equipmentId?: string;
  type?: EventType;
  status?: EventStatus;
  /** `any` matches every event that has a cost. */
  costCategory?: CostCategory | 'any';
  startDate?: IsoDate;
  endDate?: IsoDate;
  searchQuery?: string;
};

export type EventListItem = BuildingEvent & {
  insertionIndex: number;
  buildingName: string;
  unitLabel: string | null;
  equipmentName: string | null;
};

/** The sort key of the last event of a page. */
export type EventCursor = Pick<EventListItem, 'date' | 'insertionIndex'>;

/** `totalSpent` includes done events only. */
export type EventTotals = { eventCount: number; totalSpent: number };
