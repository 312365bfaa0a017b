export { HeaderlessStack as default } from '@/components/navigation/HeaderlessStack';

export const unstable_settings = { anchor: 'index' };
