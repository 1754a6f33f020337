import * as fc from 'fast-check';
import { generateSwims } from '../../../../dev/samples/generateSwims';
import { anyLog, anyMarkedSwim } from '../../../../test/arbitraries';
import { day, PROFILE, withIds } from '../../../../test/swims';
import { fromMetres } from '../../../utils/units';
import { analyzeAll } from '../../analyzeSwim';
import { lapDistance, metresOf } from '../../metrics/totals';
import { briefingOf } from '../briefingOf';
import { figuresInLaps, withEarlierSwims } from './figuresInLaps';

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

const logs = [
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

test('a wrong time, or an average that isn’t called one, would be caught', () => {
    const figures = { swum: [100], averages: [101.3], paces: [], rests: [], gaps: [] };
    expect(unexplainedIn('You swam 1:40, averaging 1:41.3.', figures)).toEqual([]);
    expect(unexplainedIn('You swam 1:40.2 and 1:41.3.', figures)).toHaveLength(2);
});
