export { ScenarioStack as default } from '@/components/scenarios/ScenarioStack';
