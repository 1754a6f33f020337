/** A long swim with a few doubtful lengths, paced by the others. */
import { STROKE_WORDS } from '../../data/labels';
import type { InsightOf } from '../../models/insight';
import type { Length } from '../../models/swim';
import { formatClock, formatPace } from '../../utils/format';
import { groupBy } from '../../utils/lists';
import { maxBy, roundFloatError, sumBy } from '../../utils/maths';
import { allLengthsOf } from '../metrics/laps';
import { distanceOfLengths, pacePer100 } from '../metrics/totals';
import { workOf } from '../session/blocks';
import type { CoachFacts } from './focus';
import { distanceIn, isTelling } from './likeSwims';
import { isSlower, thirds } from './pacing';
import { per100 } from './setPhrases';
import { figures, type Voice, type Wording } from './wording';

type SoundLengths = InsightOf<'sound_lengths'>;

const LEAST = { distance: 500, shareUndoubted: 0.75, shareCounted: 0.5 };
const CHANGE = { slower: 0.025, quicker: 0.015 };

export function detect({ focus, swim: { pool } }: CoachFacts): SoundLengths | null {
    if (focus.key) return null;
    const longest = maxBy(workOf(focus.blocks), ({ distance }) => distance);
    if (
        !longest ||
        longest.distance < Math.max(LEAST.distance, distanceIn(workOf(focus.blocks)) / 2) ||
        longest.stroke === 'im'
    )
        return null;
    if (
        !isTelling({ ...longest, trusted: true }) ||
        longest.swum.some((lap) => lap.excluded || lap.lengths.length === 0)
    )
        return null;

    const lengths = allLengthsOf(longest.swum);
    const undoubted = lengths.filter(({ doubted }) => !doubted);
    const sound =
        maxBy([...groupBy(undoubted, ({ stroke }) => stroke).values()], ({ length }) => length) ?? [];
    const isEnough =
        undoubted.length >= lengths.length * LEAST.shareUndoubted &&
        sound.length >= lengths.length * LEAST.shareCounted;
    if (!sound[0] || !isEnough || undoubted.length === lengths.length) return null;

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
        CHANGE.slower * (isStartInDoubt ? 2 : 1),
    );
    return {
        kind: 'sound_lengths',
        stroke: sound[0].stroke,
        count: sound.length,
        paceSec: paceOf(sound),
        earlySec,
        lateSec,
        trend: hasSlowed ? 'slower' : isSlower(earlySec, lateSec, CHANGE.quicker) ? 'quicker' : 'level',
        laps: longest.laps,
    };
}

const TRENDS = {
    level: { chip: 'Steady pace', swim: 'A steady long swim', verdict: 'Your pace held' },
    quicker: { chip: 'Pace built', swim: 'A long swim that got quicker', verdict: 'You got quicker' },
    slower: { chip: 'Pace slipped', swim: 'A long swim that slowed', verdict: 'Your pace slipped' },
};

export function describe(
    { stroke, count, paceSec, earlySec, lateSec, trend, laps }: SoundLengths,
    { pool }: Voice,
): Wording {
    const { chip, swim, verdict } = TRENDS[trend];
    const paces =
        trend === 'level'
            ? per100(paceSec)
            : `${per100(earlySec)} in the first third and ${formatClock(lateSec)} in the last`;
    const text = `${swim}, with a few lengths to check`;
    return {
        tone: trend === 'slower' ? 'work-on' : 'strength',
        chip,
        text,
        headlines: [text],
        sentence: `${verdict}: the ${count} good lengths of ${STROKE_WORDS[stroke].name} averaged ${paces}.`,
        meaning: 'Once the doubtful lengths are fixed or confirmed, the whole swim is read split by split.',
        figures: figures({
            'Lengths counted': String(count),
            'First third of them': formatPace(earlySec, pool.unit),
            'Last third of them': formatPace(lateSec, pool.unit),
        }),
        laps,
    };
}
