import type { AppDriver } from '../app-driver';
import { addMapleCourt } from '../setup-steps';
import { defineStates, LONG_NAME, MAPLE_COURT } from './screen-state';

const REFINANCE = /^Refinance/;

async function openAnalysis(app: AppDriver, ...buttonNames: (string | RegExp)[]) {
  await app.openTab('Analysis');
  await app.pressButtons(...buttonNames);
}

async function searchGlossary(app: AppDriver, searchQuery: string) {
  await app.openTab('Glossary');
  await app.fillFields({ 'Search terms': searchQuery });
}

export const ANALYSIS_STATES = [
  ...defineStates('', {
    'analysis-empty': (app) => openAnalysis(app),
    async 'scenario-compare-empty'(app) {
      await addMapleCourt(app);
      await app.pressButtons('Add scenario', 'Compare');
    },
    glossary: (app) => app.openTab('Glossary'),
    'glossary-search': (app) => searchGlossary(app, 'yield'),
    'glossary-no-matches': (app) => searchGlossary(app, 'swimming pool'),
    async 'glossary-term'(app) {
      await searchGlossary(app, 'gross');
      await app.pressControl(/^Gross yield/);
    },
  }),
  ...defineStates('?sample=demo', {
    analysis: (app) => openAnalysis(app),
    'scenario-new': (app) => app.pressButtons(MAPLE_COURT, 'Add scenario'),
    scenario: (app) => openAnalysis(app, REFINANCE),
    async 'scenario-invalid'(app) {
      await openAnalysis(app, REFINANCE);
      await app.fillFields({ Term: '0', Name: 'Refinance' });
    },
    async 'scenario-years'(app) {
      await openAnalysis(app, /^Current loan/, 'Year by year');
      await app.pressControl('Subtract the repair forecast', 'switch');
    },
    'scenario-what-if': (app) => openAnalysis(app, REFINANCE, 'What if'),
    'scenario-compare': (app) => openAnalysis(app, REFINANCE, 'Compare'),
    'glossary-sheet': (app) => openAnalysis(app, REFINANCE, 'Explain Net yield'),
  }),
  ...defineStates('?sample=extreme', {
    'analysis-extreme': (app) => openAnalysis(app),
    'scenario-extreme': (app) => openAnalysis(app, LONG_NAME),
    'scenario-years-extreme': (app) => openAnalysis(app, LONG_NAME, 'Year by year'),
  }),
];
