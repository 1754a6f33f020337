import { DRILLS } from '../drills';
import { GLOSSARY, searchGlossary } from '../glossary';

test('every drill has an entry under the name that briefings use', () => {
    for (const [key, { name }] of Object.entries(DRILLS))
        expect(GLOSSARY[key].title.toLowerCase()).toBe(name);
});

test('every metric and zone has a formula', () => {
    const figures = Object.values(GLOSSARY).filter(({ group }) =>
        ['Metrics', 'Pace and zones'].includes(group),
    );
    expect(figures.filter(({ formula }) => !formula)).toEqual([]);
});

test('a search ignores case, and puts matching titles first', () => {
    expect(searchGlossary(' Swolf ')[0]).toBe('swolf');
    expect(searchGlossary('critical swim speed')).toEqual(['pace-test']);
    expect(searchGlossary('.*')).toEqual([]);
});

test.each([
    ['warm up', 'warm-up'],
    ['cooldown', 'warm-up'],
    ['send off', 'send-off'],
    ['catch up', 'catch-up'],
    ['personal best', 'personal-record'],
    ['PR', 'personal-record'],
    ['CSS', 'pace-test'],
    ['IM', 'medley'],
])('"%s" finds its term first', (query, key) => {
    expect(searchGlossary(query)[0]).toBe(key);
});
