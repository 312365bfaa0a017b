export const GLOSSARY_TOPICS = ['returns', 'loans', 'leasing', 'upkeep', 'structures', 'taxes'] as const;
export type GlossaryTopic = (typeof GLOSSARY_TOPICS)[number];

/** The entries of the figures that the app calculates. A test compares each example with the code. */
export const FIGURE_TERM_IDS = [
  'annual-debt-service',
  'annual-rent-full',
  'average-occupancy',
  'break-even-vacancy',
  'cash-flow',
  'cumulative-cash-flow',
  'dscr',
  'effective-income',
  'gross-yield',
  'health-score',
  'life-used',
  'loan-balance',
  'monthly-payment',
  'net-yield',
  'next-due-date',
  'occupancy-rate',
  'principal',
  'rent-change',
  'rent-decline',
  'rent-roll',
  'rent-under-contract',
  'repair-forecast',
  'repair-reserve',
  'spending',
  'total-interest',
] as const;
export type FigureTermId = (typeof FIGURE_TERM_IDS)[number];

export type GlossaryTerm = {
  id: string;
  term: string;
  /** The Japanese term followed by its kana in full-width parentheses. */
  reading: string;
  topic: GlossaryTopic;
  definition: string;
  formula?: string;
  example?: string;
  relatedIds: string[];
};
