/** The main set was swum before: was it faster, level or slower? */
import type { SetSummary } from '../../models/briefing';
import type { SwimSet } from '../../models/set';
import { isRaceStroke, isSamePool } from '../../models/swim';
import { formatSplit } from '../../utils/format';
import { capitalised, spokenDate, spokenGap, spokenTime } from '../../utils/words';
import type { SwimFacts } from '../measureSwim';
import { totalDistanceOf } from '../sets/findSets';
import { setTitle } from '../sets/names';
import { figures, type Finding, type InsightRule } from './finding';
import { splitTime, theSet } from './setPhrases';

const LEVEL = 0.01;
const LEAST = { repeats: 3, distance: 400 };

/** A different rest makes it a different set to swim, which is worth saying. */
const REST_DIFFERENCE_SEC = 5;
const FAIR_PRICE_FOR_LESS_REST = 0.03;

function isComparable(set: SwimSet): boolean {
    return (
        isRaceStroke(set.stroke) &&
        set.repeats.some((repeat) => !repeat.doubted) &&
        (set.repeats.length >= LEAST.repeats || Math.round(totalDistanceOf(set)) >= LEAST.distance)
    );
}

/** The main set comes first, so that it is the one found where a swim has two of a name. */
export function comparableSets({ sets, mainSet }: SwimFacts): SetSummary[] {
    return sets
        .filter(isComparable)
        .sort((a, b) => Number(b === mainSet) - Number(a === mainSet))
        .map((set) => ({ title: setTitle(set), averageSec: set.averageSec, restSec: set.restSec }));
}

function lastTimeOf(title: string, { history, swim }: SwimFacts) {
    for (const { pool, sets, startAt } of [...history.recent].reverse()) {
        const found = isSamePool(pool, swim.pool) && sets.find((set) => set.title === title);
        if (found) return { ...found, startAt };
    }
    return null;
}

export const sameSet: InsightRule = (facts) => {
    const set = facts.mainSet;
    const before = set && isComparable(set) && lastTimeOf(setTitle(set), facts);
    if (!set || !before) return null;

    const change = set.averageSec / before.averageSec - 1;
    const { title } = before;
    const name = theSet(set, facts);
    const date = spokenDate(before.startAt, facts.swim.startAt);
    const isRepeated = set.repeats.length > 1;
    const gap = spokenGap(set.averageSec - before.averageSec);
    const gapEach = isRepeated ? `${gap} per ${Math.round(set.distance)}` : gap;
    const swum = `${isRepeated ? 'averaged' : 'took'} ${splitTime(set.averageSec)}`;
    const restChange = (before.restSec ?? NaN) - (set.restSec ?? NaN);
    const rested =
        Math.abs(restChange) >= REST_DIFFERENCE_SEC
            ? `, when you rested ${spokenTime(Math.abs(restChange))} ${restChange > 0 ? 'longer' : 'less'}`
            : '';

    const common = {
        kind: 'same_set',
        set,
        figures: figures({
            'This time': formatSplit(set.averageSec),
            [`On ${date}`]: formatSplit(before.averageSec),
        }),
    } satisfies Partial<Finding>;

    if (Math.abs(change) < LEVEL) {
        return {
            ...common,
            tone: 'strength',
            weight: 50,
            chip: 'Same set, level',
            text: `${title} was level with last time`,
            headlines: [`${title}, level with last time`, `Same set, same speed as on ${date}`],
            sentences: [
                `${capitalised(name)} ${swum}, much as it did on ${date}${rested}.`,
                `${capitalised(name)} ${swum}, within 1% of your time on ${date}${rested}.`,
            ],
            advice: ['progress'],
        };
    }
    const isFaster = change < 0;
    const wasHarder = restChange >= REST_DIFFERENCE_SEC && change < FAIR_PRICE_FOR_LESS_REST;
    const way = isFaster ? 'faster' : 'slower';
    return {
        ...common,
        tone: isFaster || wasHarder ? 'strength' : 'work-on',
        weight: (isFaster ? 68 : 52) + Math.min(Math.abs(change) * 200, 10),
        chip: `Same set, ${gap} ${way}`,
        text: `${title} was ${gapEach} ${way} than last time`,
        headlines: rested
            ? [`${title}, ${gap} ${way} on ${restChange > 0 ? 'less' : 'more'} rest`]
            : [`${title}, ${gap} ${way} than last time`, `The same ${title}, ${way} this time`],
        sentences: [
            `${capitalised(name)} ${swum}, which is ${gapEach} ${way} than on ${date}${rested}.`,
            `In ${name} you were ${gapEach} ${way} than on ${date}${rested}.`,
        ],
        advice: isFaster || wasHarder ? ['progress'] : ['steady', 'drill'],
    };
};
