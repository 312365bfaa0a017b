export { default } from '../buildings/records';
