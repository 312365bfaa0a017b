import type { IconName } from '@/types/presentation';

export type Tab = { routeName: string; label: string; icon: IconName; activeIcon: IconName };

export const TABS: readonly Tab[] = [
  {
    routeName: 'buildings',
    label: 'Buildings',
    icon: 'office-building-outline',
    activeIcon: 'office-building',
  },
  { routeName: 'records', label: 'Records', icon: 'notebook-outline', activeIcon: 'notebook' },
  { routeName: 'analysis', label: 'Analysis', icon: 'chart-box-outline', activeIcon: 'chart-box' },
  {
    routeName: 'glossary',
    label: 'Glossary',
    icon: 'book-open-page-variant-outline',
    activeIcon: 'book-open-page-variant',
  },
];
