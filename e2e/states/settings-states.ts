import { defineStates } from './screen-state';

export const SETTINGS_STATES = [...defineStates('?fault=read', { 'database-failure': async () => {} })];
