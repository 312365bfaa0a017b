import { BUILDING_STATES } from './building-states';
import { EVENT_STATES } from './event-states';
import { UNIT_STATES } from './unit-states';

export const SCREEN_STATES = [...BUILDING_STATES, ...UNIT_STATES, ...EVENT_STATES];
