import { fileOf, READ_OPTIONS, swimInWords } from '../../../../test/files';
import { POOL_25YD, POOL_50M, times } from '../../../../test/swims';
import { amend, answerPool, asRecorded } from '../../../analysis/corrections/amend';
import {
    batchOf,
    groupsOf,
    isWaiting,
    matchesToRemember,
    swimsToSave,
    wantedOf,
    withAnswers,
    withSwims,
} from '../batch';
import { readFiles } from '../readFiles';

const OWN = 'date,lap,stroke,lengths,time_sec,strokes';
const DIARY = 'Date,Distance,Time\n2026-03-14,1500,40';

const pick = async (texts, remembered = []) =>
    batchOf(
        await readFiles(
            texts.map((text, index) => fileOf(text, `${index}.csv`)),
            READ_OPTIONS,
            remembered,
        ),
    );
const answer = (batch, answers) => withAnswers(batch, [batch.outcomes[0]], answers, READ_OPTIONS);
const change = (batch, index, edit) =>
    withSwims(batch, [batch.swims[index]], { swim: edit(batch.swims[index].swim) });
const withFirstLap = (fields) => (swim) =>
    amend(swim, { laps: [{ ...swim.laps[0], ...fields }, ...swim.laps.slice(1)] });

test('answering again keeps the pool, the fixes and the swims that were left out', async () => {
    const rows = [
        '03/04/2026,1,free,4,200,72',
        ',2,free,2,100,36',
        '05/04/2026,1,free,4,200,',
        '06/04/2026,1,free,4,200,',
    ];
    let batch = await pick([[OWN, ...rows].join('\n')]);
    expect(batch.outcomes.map(isWaiting)).toEqual([true]);

    batch = await answer(await answer(batch, { dateOrder: 'day-first' }), { pool: POOL_50M });
    batch = change(batch, 0, withFirstLap({ lengthCount: 6 }));
    batch = withSwims(batch, [batch.swims[1]], { isLeftOut: true });
    batch = change(batch, 2, (swim) => answerPool(swim, POOL_25YD));
    batch = await answer(await answer(batch, { dateOrder: 'month-first' }), { strokesPer: 'length' });

    const [fixed, other, ...more] = wantedOf(batch).map(({ swim }) => swim);
    expect([fixed, asRecorded(fixed), other, ...more].map(swimInWords)).toEqual([
        '4 Mar, 400 m in 5:00',
        '4 Mar, 300 m in 5:00',
        '4 Jun, 100 yd in 3:20',
    ]);
    expect(fixed.laps[1].strokeCount).toBe(72);
});

test('an answer that would spoil a file is refused', async () => {
    const batch = await pick([`${OWN}\n2026-03-14,1,free,8,200,144`]);
    await expect(answer(batch, { strokesPer: 'length' })).rejects.toThrow('between 0 and 100 per length');
});

test('a match holds for every file with that header, now and later', async () => {
    const unmatched = await pick([DIARY, DIARY.replace('14', '15'), DIARY.replace('Time', 'Minutes')]);
    const batch = await answer(unmatched, { match: unmatched.outcomes[0].opened.sheet.guess });
    expect(batch.outcomes.map(isWaiting)).toEqual([false, false, true]);
    expect((await pick([DIARY.toUpperCase()], matchesToRemember(batch))).swims).toHaveLength(1);
});

test('many files of one kind are asked about together, and a few apart', async () => {
    const sizesOf = async (count) =>
        groupsOf((await pick(times(count, DIARY))).outcomes).map((group) => group.length);
    expect([await sizesOf(2), await sizesOf(40)]).toEqual([[1, 1], [40]]);
});

test('a swim that can’t be saved is named', async () => {
    const batch = await pick([`${OWN}\n2026-03-14,1,free,4,100,\n2026-03-16,1,free,4,100,`]);
    expect(() => swimsToSave(change(batch, 1, withFirstLap({ timeSec: 0 })), READ_OPTIONS.now)).toThrow(
        /^The swim of Mon 16 Mar.* in 0\.csv can’t be saved\. Lap 1: A lap needs a time/,
    );
});
