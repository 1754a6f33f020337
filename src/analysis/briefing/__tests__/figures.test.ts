import * as fc from 'fast-check';
import { generateSwims } from '../../../../dev/samples/generateSwims';
import { anyLog, anyMarkedSwim } from '../../../../test/arbitraries';
import { day, PROFILE, swimOf, typedLap, withIds } from '../../../../test/swims';
import { fromMetres } from '../../../utils/units';
import { analyzeAll } from '../../analyzeSwim';
import { lapDistance, metresOf } from '../../metrics/totals';
import { blocksOf } from '../../session/readBlocks';
import { briefingOf } from '../briefingOf';
import { figuresInLaps, paceOf, withEarlierSwims } from './figuresInLaps';

const TIME = /(?:(\d+):)?(\d+):(\d\d(?:\.\d)?)|(\d+(?:\.\d)?) s\b/g;

function unexplainedIn(sentence, { swum, averages, paces, rests, gaps }) {
    const allowed = [
        ...swum,
        ...(/averag/.test(sentence) ? averages : []),
        ...(/per 100/.test(sentence) ? paces : []),
        ...(/ rest| on \d/.test(sentence) ? rests : []),
        ...(/within|quicker|slower| off | than /.test(sentence) ? gaps : []),
    ];
    return [...sentence.matchAll(TIME)]
        .filter(([text, hours = 0, minutes = 0, seconds, bare]) => {
            const value = hours * 3600 + minutes * 60 + Number(seconds ?? bare);
            return !allowed.some(
                (figure) => Math.abs(figure - value) <= (text.includes('.') ? 0.051 : 0.501),
            );
        })
        .map(([text]) => `${text} in “${sentence}”`);
}

const anyLadder = fc
    .array(fc.tuple(fc.integer({ min: 92, max: 98 }), fc.constantFrom('free', 'free', 'free', 'back')), {
        minLength: 7,
        maxLength: 7,
    })
    .map((swims) =>
        swimOf(
            swims.map(([paceSec, stroke], index) => {
                const lengthCount = [2, 4, 8, 12, 8, 4, 2][index];
                return typedLap(lengthCount, (lengthCount * paceSec) / 4 - 3, { stroke });
            }),
        ),
    );

const anyClimb = anyLadder.map((swim) => ({ ...swim, laps: swim.laps.slice(1, 4) }));

const logs = [
    ...fc.sample(anyClimb, { seed: 16, numRuns: 50 }).map((swim) => [swim]),
    ...fc.sample(anyLadder, { seed: 15, numRuns: 100 }).map((swim) => [swim]),
    ...fc.sample(anyLog(4), { seed: 13, numRuns: 150 }),
    ...fc.sample(anyMarkedSwim, { seed: 14, numRuns: 150 }).map((swim) => [swim]),
    ...Array.from({ length: 25 }, (_, seed) => generateSwims({ count: 6, days: 20, endAt: day(0), seed })),
].map((log) =>
    analyzeAll(withIds(log), PROFILE).map((analyzed) => {
        const { headline, paragraph } = briefingOf(analyzed.swim, analyzed.analysis, 'm');
        return { ...analyzed, sentences: [headline, ...paragraph.split(/(?<=\.) (?=[A-Z])/)] };
    }),
);

test('every time in a briefing can be worked out from the laps, and an average is called one', () => {
    const unexplained = [];
    let quoted = 0;
    for (const log of logs) {
        const figured = log.map((analyzed) => ({ ...analyzed, figures: figuresInLaps(analyzed) }));
        figured.forEach((analyzed, index) => {
            const figures = withEarlierSwims(analyzed, figured.slice(0, index));
            unexplained.push(...analyzed.sentences.flatMap((sentence) => unexplainedIn(sentence, figures)));
            quoted += analyzed.sentences.join().match(TIME)?.length ?? 0;
        });
    }
    expect(unexplained).toEqual([]);
    expect(quoted).toBeGreaterThan(1500);
});

test('every distance in a briefing is the total of some of its laps, or of an earlier swim', () => {
    const unexplained = logs.flatMap((log) =>
        log.flatMap(({ swim, sentences }) => {
            const totals = new Set([0]);
            for (const lap of swim.laps) {
                for (const total of [...totals])
                    totals.add(Math.round((total + lapDistance(lap, swim.pool)) * 100) / 100);
            }
            const known = [
                ...totals,
                ...log.map((other) => fromMetres(metresOf(other.swim), swim.pool.unit)),
            ];
            return [...sentences.join(' ').matchAll(/(?<!per |\.)\b([\d,]+) (m|yd)\b(?! pool)/g)]
                .filter(
                    ([, figure, unit]) =>
                        unit !== swim.pool.unit ||
                        !known.some((total) => Math.abs(total - figure.replaceAll(',', '')) < 0.7),
                )
                .map(([text]) => `${text} in “${sentences.join(' ')}”`);
        }),
    );
    expect(unexplained).toEqual([]);
});

test('a claim of one pace holds for every swim that it covers, within 4.5%', () => {
    let claims = 0;
    for (const { swim, analysis, sentences } of logs.flat()) {
        const [, range] = sentences.join(' ').match(/hardly moved.*?: you held (.*?) per 100/) ?? [];
        if (!range) continue;
        claims++;
        const bounds = [...range.matchAll(/(\d+):(\d\d)/g)].map(
            ([, minutes, seconds]) => minutes * 60 + Number(seconds),
        );
        const cited = analysis.insights
            .find(({ kind }) => kind === 'ladder_pace')
            .ladder.swims.map(({ lap }) => lap);
        const paces = blocksOf(swim, analysis.doubts)
            .flatMap(({ repeats }) => repeats.filter(({ laps }) => cited.includes(laps.first)))
            .map((repeat) => paceOf([repeat]));
        expect(Math.abs(Math.min(...paces) - bounds[0])).toBeLessThan(0.501);
        expect(Math.abs(Math.max(...paces) - bounds.at(-1))).toBeLessThan(0.501);
        expect(Math.max(...paces) / Math.min(...paces)).toBeLessThan(1.046);
    }
    expect(claims).toBeGreaterThan(10);
});

test('a wrong time, or an average that isn’t called one, would be caught', () => {
    const figures = { swum: [100], averages: [101.3], paces: [], rests: [], gaps: [] };
    expect(unexplainedIn('You swam 1:40, averaging 1:41.3.', figures)).toEqual([]);
    expect(unexplainedIn('You swam 1:40.2 and 1:41.3.', figures)).toHaveLength(2);
});
