/** A long swim with stops or a few doubtful lengths in it, read from the lengths that are sound. */
import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { STROKE_WORDS } from '../../data/labels';
import type { InsightOf } from '../../models/insight';
import type { Repeat } from '../../models/session';
import { isTechniqueWork, type Length } from '../../models/swim';
import { formatClock, formatPace } from '../../utils/format';
import { groupBy } from '../../utils/lists';
import { roundFloatError } from '../../utils/maths';
import { allLengthsOf } from '../metrics/laps';
import { distanceOfLengths, pacePer100 } from '../metrics/totals';
import { distanceIn, lapsOf, repeatsIn, workOf } from '../session/blocks';
import { type CoachFacts, type Focus, MOST_OF_A_SET } from './focus';
import { lapsSpanning } from './likeSwims';
import { per100 } from './setPhrases';
import { isSlower, thirds } from './times';
import { figures, type Voice, type Wording } from './wording';

type SoundLengths = InsightOf<'sound_lengths'>;

const LEAST = { distance: 500, shareUndoubted: 0.75, shareCounted: 0.5 };
const CHANGE = { slower: 0.025, quicker: 0.02 };

/** All of a long swim with stops, or the one long swim that has no trusted time. */
function longSwimIn({ scope, key, blocks }: Focus): readonly Repeat[] {
    if (scope === 'distance') return repeatsIn(blocks);
    const work = key ? [] : workOf(blocks);
    const leastDistance = Math.max(LEAST.distance, distanceIn(work) * MOST_OF_A_SET);
    return work.filter(({ distance, stroke }) => distance >= leastDistance && stroke !== 'im').slice(0, 1);
}

export function detect({ focus, swim: { pool } }: CoachFacts): SoundLengths | null {
    const swims = longSwimIn(focus);
    const laps = lapsOf(swims);
    const areTimed = laps.every(
        (lap) => !lap.excluded && !lap.kit && !isTechniqueWork(lap.stroke) && lap.lengths.length > 0,
    );
    if (laps.length === 0 || !areTimed) return null;

    const lengths = allLengthsOf(laps);
    const undoubted = lengths.filter(({ doubted }) => !doubted);
    const sound =
        maxBy([...groupBy(undoubted, ({ stroke }) => stroke).values()], ({ length }) => length) ?? [];
    const isEnough =
        undoubted.length >= lengths.length * LEAST.shareUndoubted &&
        sound.length >= lengths.length * LEAST.shareCounted;
    const isWhole = undoubted.length === lengths.length;
    if (!sound[0] || !isEnough || (isWhole && swims.length === 1)) return null;

    const paceOf = (some: readonly Length[]) =>
        roundFloatError(
            pacePer100(
                sumBy(some, ({ timeSec }) => timeSec),
                distanceOfLengths(some.length, pool),
            ),
        );
    const { first, last } = thirds(sound);
    const [earlySec, lateSec] = [paceOf(first), paceOf(last)];
    // The lengths that are left out may have been the slow ones.
    const isStartInDoubt = thirds(lengths).first.some(({ doubted }) => doubted);
    const hasSlowed = isSlower(
        lateSec,
        Math.max(earlySec, paceOf(first.slice(1))),
        CHANGE.slower * (isStartInDoubt ? 1.5 : 1),
    );
    return {
        kind: 'sound_lengths',
        stroke: sound[0].stroke,
        count: sound.length,
        paceSec: paceOf(sound),
        earlySec,
        lateSec,
        trend: hasSlowed
            ? 'slower'
            : isSlower(earlySec, lateSec, CHANGE.quicker * (isWhole ? 1 : 2.5))
              ? 'quicker'
              : 'level',
        isWhole,
        laps: lapsSpanning(swims),
    };
}

const TRENDS = {
    level: { chip: 'Steady pace', swim: 'A steady long swim', verdict: 'Your pace held' },
    quicker: { chip: 'Pace built', swim: 'A long swim that got quicker', verdict: 'You got quicker' },
    slower: { chip: 'Pace slipped', swim: 'A long swim that slowed', verdict: 'Your pace slipped' },
};

export function describe(
    { stroke, count, paceSec, earlySec, lateSec, trend, laps, isWhole }: SoundLengths,
    { pool }: Voice,
): Wording {
    const { chip, swim, verdict } = TRENDS[trend];
    const paces =
        trend === 'level'
            ? per100(paceSec)
            : `${per100(earlySec)} in the first third and ${formatClock(lateSec)} in the last`;
    const text = `${swim}, ${isWhole ? `averaging ${per100(paceSec)}` : 'with a few lengths to check'}`;
    return {
        tone: trend === 'slower' ? 'work-on' : 'strength',
        chip,
        text,
        headlines: [text],
        sentence: `${verdict}: the ${count} ${isWhole ? '' : 'good '}lengths of ${STROKE_WORDS[stroke].name} averaged ${paces}.`,
        meaning: 'Once the doubtful lengths are fixed or confirmed, the whole swim is read split by split.',
        figures: figures({
            'Lengths counted': String(count),
            'First third of them': formatPace(earlySec, pool.unit),
            'Last third of them': formatPace(lateSec, pool.unit),
        }),
        laps,
    };
}
