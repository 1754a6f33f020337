/** Makes believable swims with timed lengths, for the sample season, tests and benchmarks. */
import { set as setClock } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { lapOfLengths } from '../../src/analysis/metrics/laps';
import { elapsedSecOf } from '../../src/analysis/metrics/totals';
import { type Length, MEDLEY_ORDER, type Pool, type Stroke, type Swim } from '../../src/models/swim';
import { onPhoneClock } from '../../src/utils/days';
import { roundTo } from '../../src/utils/maths';
import { pickOne, type Random, seededRandom } from '../../src/utils/random';
import { DESCENDING_ROUNDS, type SampleSet, SESSIONS } from './sessions';

export const HOME_POOL: Pool = { length: 25, unit: 'm' };

/** Time against freestyle, and one-arm strokes a length. */
const STYLES: Partial<Record<Stroke, readonly [number, number]>> = {
    free: [1, 11],
    back: [1.14, 12],
    breast: [1.24, 10],
    fly: [1.05, 12],
};
const DRILL_STYLE = [1.22, 0] as const;

export const LENGTH_SEC = { atFirst: 26.6, atLast: 24.6 };
const LENGTHS_TO_TIRE = 20;
const BETWEEN_SETS_SEC = 50;
const LEAST_REST_SEC = 10;
const HOUR_MS = 60 * 60 * 1000;

function swimSet([reps, lengthCount, stroke, effort, restSec]: SampleSet, lengthSec: number, random: Random) {
    const wobble = (size: number) => 1 + (random() + random() - 1) * size;
    const fade = reps * lengthCount < LENGTHS_TO_TIRE ? 0 : pickOne([0, 0, 0.01, 0.06, -0.04], random);
    let sendOffSec: number | undefined;
    return Array.from({ length: reps }, (_, rep) => {
        const lengths = Array.from({ length: lengthCount }, (_unused, index): Length => {
            const own = stroke === 'im' ? (MEDLEY_ORDER[index] ?? 'free') : stroke;
            const [slowness, strokes] = STYLES[own] ?? DRILL_STYLE;
            const tiredness = 1 + fade * ((rep * lengthCount + index) / (reps * lengthCount)) ** 2;
            const pushOff = index === 0 ? 0.95 : 1;
            return {
                stroke: own,
                timeSec: roundTo(lengthSec * slowness * effort * tiredness * pushOff * wobble(0.035), 2),
                strokeCount: Math.round(strokes * tiredness ** 2 * pushOff * wobble(0.07)) || null,
                confirmed: false,
            };
        });
        const lap = lapOfLengths(lengths, null);
        // Repeats leave on the pace clock. Anything else goes when the lane is ready.
        sendOffSec ??= Math.round((lap.timeSec + restSec) / 5) * 5;
        const isOnTheClock = rep < reps - 1;
        const waitSec = isOnTheClock
            ? sendOffSec - lap.timeSec
            : (restSec + (reps > 2 ? BETWEEN_SETS_SEC : 0)) * wobble(0.1);
        return {
            ...lap,
            lengths: stroke === 'drill' ? [] : lengths,
            restSec: restSec === 0 ? null : Math.max(LEAST_REST_SEC, Math.round(waitSec)),
            heartRate: Math.round((stroke === 'drill' ? 118 : 152 / effort ** 1.4) * wobble(0.02)),
        };
    });
}

export function generateSwim(
    session: readonly SampleSet[],
    startAt: number,
    lengthSec: number,
    random: Random,
): Swim {
    const laps = session.flatMap((set) => swimSet(set, lengthSec, random));
    return {
        ...onPhoneClock(startAt),
        hasClockTime: true,
        source: 'fit',
        externalId: null,
        device: null,
        pool: HOME_POOL,
        durationSec: elapsedSecOf(laps),
        strokeCounting: 'one-arm',
        totalsOnly: false,
        laps,
        recorded: null,
    };
}

/** Spread over some days, oldest first, slowly getting faster. The last is on the day of `endAt`. */
export function generateSwims({
    count,
    days,
    endAt,
    seed,
}: Record<'count' | 'days' | 'endAt' | 'seed', number>): Swim[] {
    const random = seededRandom(seed);
    return Array.from({ length: count }, (_, index) => {
        const toGo = count - 1 - index;
        const daysAgo = (toGo * days) / count;
        const morning = setClock(subDays(endAt, Math.ceil(daysAgo)), {
            hours: 6,
            minutes: 45,
            seconds: 0,
            milliseconds: 0,
        });
        const startAt = morning.getTime() + Math.round((Math.ceil(daysAgo) - daysAgo) * 13) * HOUR_MS;
        const lengthSec =
            LENGTH_SEC.atLast + (LENGTH_SEC.atFirst - LENGTH_SEC.atLast) * (toGo / count) + random() * 0.8;
        return generateSwim(
            toGo === 0 ? DESCENDING_ROUNDS : pickOne(SESSIONS, random),
            Math.min(endAt, startAt),
            lengthSec,
            random,
        );
    });
}
