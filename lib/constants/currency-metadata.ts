import type { Currency } from '@/types/settings';

export const CURRENCY_METADATA: Record<Currency, { label: string; symbol: string }> = {
  JPY: { label: 'Yen', symbol: '¥' },
  USD: { label: 'Dollar', symbol: '$' },
  EUR: { label: 'Euro', symbol: '€' },
  GBP: { label: 'Pound', symbol: '£' },
};
