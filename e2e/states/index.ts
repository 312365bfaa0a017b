import { ANALYSIS_STATES } from './analysis-states';
import { BUILDING_STATES } from './building-states';
import { EVENT_STATES } from './event-states';
import { HEALTH_STATES } from './health-states';
import { UNIT_STATES } from './unit-states';

export const SCREEN_STATES = [
  BUILDING_STATES,
  UNIT_STATES,
  EVENT_STATES,
  HEALTH_STATES,
  ANALYSIS_STATES,
].flat();
