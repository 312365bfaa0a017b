import type { GlossaryTopic } from '@/types/glossary';
import type { EnumMetadata } from '@/types/presentation';

export const GLOSSARY_TOPIC_METADATA: Record<GlossaryTopic, EnumMetadata> = {
  returns: { label: 'Returns', icon: 'chart-line', tone: 'primary' },
  loans: { label: 'Loans', icon: 'bank', tone: 'accent' },
  leasing: { label: 'Leasing', icon: 'key-variant', tone: 'info' },
  upkeep: { label: 'Upkeep', icon: 'wrench', tone: 'warning' },
  structures: { label: 'Structures', icon: 'office-building', tone: 'neutral' },
  taxes: { label: 'Taxes', icon: 'receipt-text', tone: 'danger' },
};
