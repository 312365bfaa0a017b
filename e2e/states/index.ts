import { ANALYSIS_STATES } from './analysis-states';
import { BUILDING_STATES } from './building-states';
import { CSV_STATES } from './csv-states';
import { EVENT_STATES } from './event-states';
import { HEALTH_STATES } from './health-states';
import { SETTINGS_STATES } from './settings-states';
import { UNIT_STATES } from './unit-states';

export const SCREEN_STATES = [
  BUILDING_STATES,
  UNIT_STATES,
  EVENT_STATES,
  HEALTH_STATES,
  ANALYSIS_STATES,
  SETTINGS_STATES,
  CSV_STATES,
].flat();
