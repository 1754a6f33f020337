/** Swims that were clearly harder than the key ones, wherever in the session they came. */
import { meanBy } from 'es-toolkit/math';
import type { InsightOf } from '../../models/insight';
import type { Repeat } from '../../models/session';
import { groupBy } from '../../utils/lists';
import { capitalised, inWords, withArticle } from '../../utils/words';
import type { CoachFacts, Focus } from './focus';
import { alikeOf, distanceIn, type Group, effortOfSwim, isTelling } from './likeSwims';
import { between, evidenceOfRepeats, inTimes, nameSwims, plural } from './setPhrases';
import type { Wording } from './wording';

type FastestSwims = InsightOf<'fastest_swims'>;

/** Against the key swims' average and their best. Others join the fastest if nearly as hard as that, and like it. */
const HARDER = { clearly: 0.935, byFar: 0.89, thanTheirBest: 0.965, nearly: 1.01, alike: 1.045 };

/** A single length is quick by nature. */
const LEAST = { each: 50, inAll: 100, toLead: 150, ofASetToLead: 0.3 };
const MOST_GROUPS = 2;

function fastestIn({ sets, blocks, ladder, groups: [key] }: Focus): Repeat[] {
    if (!key) return [];
    const ofKey = key.map(effortOfSwim);
    const toBeat = Math.min(
        meanBy(ofKey, (each) => each) * HARDER.clearly,
        Math.min(...ofKey) * HARDER.thanTheirBest,
    );
    const told = blocks.length === 1 && ladder.length > 0 ? ladder : key;
    const swims: Repeat[] = [];
    let best = Infinity;
    for (const { part, repeats } of sets) {
        for (const swim of part === 'warm-up' ? [] : repeats) {
            const effort = swim.distance < LEAST.each ? Infinity : effortOfSwim(swim);
            if (effort > toBeat * HARDER.nearly || !isTelling(swim) || told.includes(swim)) continue;
            swims.push(swim);
            best = Math.min(best, effort);
        }
    }
    return best > toBeat ? [] : swims.filter((swim) => effortOfSwim(swim) <= best * HARDER.alike);
}

export function detect({ focus, records }: CoachFacts): FastestSwims | null {
    const [key] = focus.groups;
    if (!key || focus.isLoose || focus.blocks.some(({ shape }) => shape === 'test')) return null;
    const fastest = fastestIn(focus);
    const isARecord = ([swim, other]: Repeat[]) =>
        !other && records.some(({ laps, previousSec }) => previousSec && laps.first === swim?.laps.first);
    const groups = [...groupBy(fastest, ({ distance, stroke }) => `${distance} ${stroke}`).values()]
        .filter((group) => !isARecord(group))
        .sort((a, b) => distanceIn(b) - distanceIn(a))
        .slice(0, MOST_GROUPS) as Group[];
    const distance = distanceIn(groups.flat());
    if (distance < LEAST.inAll) return null;
    const hasAVerdict = focus.scope === 'main' && focus.key?.pacing !== 'uneven';
    return {
        kind: 'fastest_swims',
        swims: groups.map((group) => alikeOf(group, [], false)),
        // Mixed laps may hold slow strokes, so their times don't show that they were easy.
        lead:
            distance >= Math.max(LEAST.toLead, hasAVerdict ? distanceIn(key) * LEAST.ofASetToLead : 0) &&
            key[0].stroke !== 'mixed' &&
            meanBy(fastest, effortOfSwim) <= meanBy(key, effortOfSwim) * HARDER.byFar,
    };
}

export function describe({ swims, lead }: FastestSwims): Wording {
    const names = swims.map((like) => {
        const { times } = like;
        if (times.length === 1) return `${withArticle(nameSwims(like))} ${inTimes(like)}`;
        return `${nameSwims(like, times.length)} ${times.length > 2 ? between(times) : inTimes(like)}`;
    });
    const first = swims[0] as FastestSwims['swims'][number];
    const count = first.times.length;
    const text = capitalised(
        `${count > 1 ? inWords(count) : 'a'} fast ${plural(first.distance, count)} ${inTimes(first)}`,
    );
    return {
        tone: 'strength',
        chip: `Fast ${plural(first.distance, count)}`,
        text,
        headlines: lead ? [text] : [],
        sentence: `Your sharpest swimming was ${names.join(', and ')}.`,
        meaning: 'Allowing for distance and stroke, this was the hardest that you swam in the session.',
        ...evidenceOfRepeats(first),
    };
}
