import { i18n } from '@i18n/i18n';

import { createEntries, getCopyName, searchEntries, sortProjects } from './libraryQueries';

const projects = [
  { id: 'a', name: 'Isle 10', mode: 'random', params: { seed: 4242 }, updatedAt: '2027-01-02' },
  { id: 'b', name: 'Évora', mode: 'planet', params: { seed: 1 }, updatedAt: '2027-01-04' },
  {
    id: 'c',
    name: 'isle 9',
    mode: 'planetRegion',
    parentPlanetId: 'b',
    params: { seed: 1 },
    updatedAt: '2027-01-03',
  },
  {
    id: 'd',
    name: '한울 대륙',
    mode: 'planetRegion',
    params: { seed: 1 },
    updatedAt: '2027-01-01',
  },
];
const entries = createEntries(i18n.t, projects);

test('a region names its planet, unless it stands alone', () => {
  expect(entries.map(({ kindLabel }) => kindLabel)).toEqual([
    'Random',
    'Planet',
    'Region of Évora',
    'Region',
  ]);
});

test.each([
  ['a planet and its regions, without accents', 'evora', ['b', 'c']],
  ['full-width letters', 'ＩＳＬＥ', ['a', 'c']],
  ['words in any order', ' 10  isle', ['a']],
  ['a half-typed Hangul syllable', '한우', ['d']],
  ['a seed', '4242', ['a']],
])('search matches %s', (_description, query, expectedIds) => {
  expect(searchEntries(entries, query).map(({ project }) => project.id)).toEqual(expectedIds);
});

test('names sort without regard to case or accents, and numbers by value', () => {
  expect(sortProjects(projects, 'name', 'en').map(({ name }) => name)).toEqual([
    'Évora',
    'isle 9',
    'Isle 10',
    '한울 대륙',
  ]);
});

test('the last edited map sorts first', () => {
  expect(sortProjects(projects, 'updatedAt', 'en')[0].id).toBe('b');
});

test('a copy takes the first unused number', () => {
  expect(getCopyName('Varn', ' copy', ['Varn', 'varn COPY', 'Varn copy 2'])).toBe('Varn copy 3');
});

test('the copy of a longest name stays within the limit', () => {
  expect(getCopyName('𠮷'.repeat(40), ' copy', [])).toBe(`${'𠮷'.repeat(35)} copy`);
});
