/** Something true and good to say of a swim in which no insight found a strength. */
import { isRaceStroke } from '../../models/swim';
import { formatClock, formatDistance, formatMetresIn, formatMinutes } from '../../utils/format';
import { maxBy, minBy } from '../../utils/maths';
import { spokenSplit, spokenTime, withArticle } from '../../utils/words';
import type { Finding } from '../insights/finding';
import { distanceOf, metresOf, movingSecOf, pacePer100 } from '../metrics';
import type { Reading } from '../reading';
import { writeSet } from '../sets/names';

const FURTHER_THAN_USUAL = 1.15;
const LONG_UNBROKEN = 400;

function benchmark({ records }: Reading): string[] {
    const first = maxBy(records, (record) => record.distance);
    if (!first) return [];
    const event = writeSet(1, first.distance, first.stroke);
    const time = `${first.approximate ? 'about ' : ''}${spokenSplit(first.timeSec)}`;
    return [`Your best ${event}, ${time}, gives you a first time to beat.`];
}

function distanceAboveUsual(
    { swim, score: { usualMetres }, profile }: Reading,
    covered: readonly Finding[],
): string[] {
    const isWarnedOf = covered.some(({ kind }) => kind === 'volume_jump');
    if (usualMetres === null || isWarnedOf || metresOf(swim) < usualMetres * FURTHER_THAN_USUAL) return [];
    const extra = formatMetresIn(metresOf(swim) - usualMetres, profile.unit);
    return [`The strength of this swim was its distance, ${extra} more than your recent average.`];
}

function bestSwimming({ sets, swim }: Reading): string[] {
    const repeats = sets.flatMap((set) =>
        set.repeats.filter(({ doubted }) => !doubted).map(({ timeSec }) => ({ set, timeSec })),
    );
    const describe = ({ set }: (typeof repeats)[number]) => writeSet(1, set.distance, set.stroke);
    const sentences: string[] = [];

    const longest = maxBy(repeats, ({ set }) => set.distance);
    if (longest && longest.set.distance >= LONG_UNBROKEN) {
        const pace = formatClock(pacePer100(longest.timeSec, longest.set.distance));
        const distance = formatDistance(longest.set.distance, swim.pool.unit);
        sentences.push(`Covering ${distance} in one piece, at ${pace} per 100, is good endurance work.`);
    }
    const raced = repeats.filter(({ set }) => isRaceStroke(set.stroke));
    const hundreds = raced.filter(({ set }) => set.distance >= 99);
    const quickest = minBy(
        hundreds.length > 1 ? hundreds : raced,
        ({ set, timeSec }) => timeSec / set.distance,
    );
    if (quickest && raced.length > 1) {
        const effort = `${withArticle(describe(quickest))} in ${spokenTime(quickest.timeSec)}`;
        sentences.push(`The pick of the session was ${effort}.`, `Your strongest effort was ${effort}.`);
    }
    return sentences;
}

/** Ways to say the best thing that there is to say. */
export function plainStrengths(reading: Reading, covered: readonly Finding[]): string[] {
    for (const strengthOf of [benchmark, distanceAboveUsual, bestSwimming]) {
        const sentences = strengthOf(reading, covered);
        if (sentences.length > 0) return sentences;
    }
    const { swim } = reading;
    const distance = formatDistance(distanceOf(swim), swim.pool.unit);
    const movingSec = movingSecOf(swim.laps);
    const time = movingSec < 120 ? spokenTime(movingSec) : formatMinutes(movingSec);
    return [`You put in ${distance} over ${time}, and all of it counts towards your week.`];
}
