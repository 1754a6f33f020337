/** Every time that a briefing might quote. Its facts are trusted only for which laps they speak of. */
import { fromMetricPace } from '../../../utils/units';
import { lapDistance } from '../../metrics/totals';
import { blocksOf } from '../../session/readBlocks';

const sum = (values) => values.reduce((total, value) => total + value, 0);
const mean = (values) => sum(values) / values.length;
const tenths = (seconds) => Math.round(seconds * 10 + 1e-7) / 10;
const timeOf = (pieces) => sum(pieces.map(({ timeSec }) => timeSec));
export const paceOf = (repeats) => (timeOf(repeats) * 100) / sum(repeats.map(({ distance }) => distance));
const lengthsOf = (repeat) =>
    repeat.swum.flatMap((lap) => (repeat.swum.every(({ lengths }) => lengths.length) ? lap.lengths : lap));
export const counts = (repeat) =>
    !repeat.easy &&
    repeat.trusted &&
    !['drill', 'kick'].includes(repeat.stroke) &&
    repeat.swum.every((lap) => !lap.kit && !lap.doubted && !lap.excluded && !lap.timeEstimated);

const paceOfAll = ({ laps, pool }) => (timeOf(laps) * 100) / sum(laps.map((lap) => lapDistance(lap, pool)));

function middleOf(values) {
    const sorted = [...values].sort((a, b) => a - b);
    return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

function endsOf(values) {
    const third = Math.max(1, Math.round(values.length / 3));
    return [mean(values.slice(0, third)), mean(values.slice(-third))];
}

function everyObjectIn(value) {
    return value && typeof value === 'object' ? [value, ...Object.values(value).flatMap(everyObjectIn)] : [];
}

function stretchesOf(repeat, distance) {
    const pieces = lengthsOf(repeat);
    const size = Math.round((distance / repeat.distance) * pieces.length);
    return pieces.slice(size - 1).map((_, first) => timeOf(pieces.slice(first, first + size)));
}

/** Times that a watch showed; averages of them; and paces, rests and gaps, which the text labels. */
export function figuresInLaps({ swim, analysis }) {
    const blocks = blocksOf(swim, analysis.doubts);
    const repeats = blocks.flatMap((block) => block.repeats);
    const within = ({ first, last }) =>
        repeats.filter(({ laps }) => laps.first >= first && laps.last <= last);
    const swum = [
        timeOf(swim.laps),
        ...swim.laps.map(({ timeSec }) => timeSec),
        ...repeats.map(({ swum: laps }) => timeOf(laps)),
    ];
    const averages = [];
    const paces = repeats.flatMap((repeat) => [paceOf([repeat]), paceOfAll({ ...swim, laps: repeat.swum })]);
    if (swim.totalsOnly) paces.push(paceOfAll(swim));
    const rests = blocks.map(({ sendOffSec }) => sendOffSec);
    const gaps = [];

    // A briefing is about the main set, or all of a swim that has none.
    const main = blocks.filter(({ part }) => part === 'main');
    for (const set of [main, blocks]) {
        const all = set.flatMap((block) => block.repeats);
        averages.push(paceOf(all.filter(counts)));
        for (const isWork of [counts, ({ easy }) => !easy]) {
            const restSec = middleOf(
                all
                    .slice(0, -1)
                    .filter(isWork)
                    .map((repeat) => repeat.restSec)
                    .filter(Boolean),
            );
            rests.push(restSec, Math.max(5, Math.round(restSec / 5) * 5));
        }
    }

    for (const fact of everyObjectIn([analysis.insights, analysis.briefing.subject])) {
        if (fact.toldBy && fact.swims) {
            const cited = fact.swims.map(({ lap }) => repeats.find(({ laps }) => laps.first === lap));
            expect(cited.filter(counts).map(({ distance }) => distance)).toEqual(
                fact.swims.map(({ distance }) => distance),
            );
        } else if (fact.toldBy) {
            const cited = fact.laps.map((first) => repeats.find(({ laps }) => laps.first === first));
            const times = cited
                .filter((repeat) => counts(repeat) && repeat.distance === fact.distance)
                .map(({ swum: laps }) => timeOf(laps));
            expect(times).toHaveLength(cited.length);
            const left = [...times];
            const groups = (fact.groups ?? []).map((size) => left.splice(0, size));
            averages.push(mean(times), ...endsOf(times), ...groups.map(mean));
            const told = groups.filter(({ length }) => length > 1);
            averages.push(mean(told.map((group) => group[0])), mean(told.map((group) => group.at(-1))));
            gaps.push(
                tenths(Math.max(...times)) - tenths(Math.min(...times)),
                Math.ceil(Math.max(...times) - Math.min(...times) - 0.05),
            );
        }
        if (fact.splits) {
            const [long] = within(fact.laps);
            swum.push(...stretchesOf(long, fact.splitDistance), ...stretchesOf(long, fact.halfDistance));
        }
        if (fact.kind === 'round_times') {
            const work = within(fact.laps).filter(counts);
            const size = work.length / fact.times.length;
            swum.push(...fact.times.map((_, round) => timeOf(work.slice(round * size, (round + 1) * size))));
        }
        if (fact.kind === 'sound_lengths') {
            const lengths = within(fact.laps).flatMap(lengthsOf);
            const sound = lengths.filter(({ doubted, stroke }) => !doubted && stroke === fact.stroke);
            const third = Math.max(1, Math.round(sound.length / 3));
            const ends = [sound, sound.slice(0, third), sound.slice(-third)];
            averages.push(
                ...ends.map(
                    (end) => (timeOf(end) * 100) / lapDistance({ lengthCount: end.length }, swim.pool),
                ),
            );
        }
    }
    return {
        swum,
        averages,
        paces,
        rests,
        gaps,
        mainPace: paceOf(main.flatMap((block) => block.repeats).filter(counts)),
    };
}

/** Records, the usual pace and the reference pace have tests of their own against the laps. */
export function withEarlierSwims({ figures, swim, analysis }, earlier) {
    const longLaps = earlier.map(({ summary }) => summary.longLap?.secPer100M);
    const paceTest = analysis.insights.find(({ kind }) => kind === 'test');
    return {
        ...figures,
        swum: [...figures.swum, ...analysis.records.map(({ timeSec }) => timeSec)],
        paces: [
            ...figures.paces,
            ...earlier.filter((other) => other.swim.totalsOnly).map((other) => paceOfAll(other.swim)),
            ...[analysis.reference?.secPer100M, ...longLaps].map((pace) =>
                fromMetricPace(pace, swim.pool.unit),
            ),
            (paceTest?.longSec - paceTest?.shortSec) / 2,
        ],
        rests: [
            ...figures.rests,
            ...earlier.flatMap((other) =>
                other.figures.rests.flatMap((then) => figures.rests.map((now) => Math.abs(now - then))),
            ),
        ],
        gaps: [
            ...figures.gaps,
            ...earlier
                .filter((other) => other.swim.totalsOnly)
                .map((other) => Math.abs(Math.round(paceOfAll(other.swim)) - Math.round(paceOfAll(swim)))),
            ...analysis.insights.map(({ usualSec, paceSec }) => usualSec - paceSec),
            ...analysis.records.map(({ timeSec, previousSec }) => tenths(previousSec) - tenths(timeSec)),
            ...earlier.map((other) => Math.abs(tenths(other.figures.mainPace) - tenths(figures.mainPace))),
            ...earlier.map((other) =>
                Math.abs(Math.round(timeOf(other.swim.laps)) - Math.round(timeOf(swim.laps))),
            ),
        ],
    };
}
