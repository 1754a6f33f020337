import * as fc from 'fast-check';
import { readAsGuessed } from '../../../../test/files';

test('rows read plus rows listed are the rows with figures', async () => {
    const row = fc.record({
        date: fc.constantFrom(
            '2026-03-14',
            '2026-03-16 07:30',
            '2026-03-16 07:32',
            '',
            '',
            '####',
            'Total',
            '2099-01-01',
        ),
        lap: fc.constantFrom('1', '2', '3', '', 'x'),
        stroke: fc.constantFrom('free', 'back', '', 'rest', 'doggy'),
        lengths: fc.constantFrom('4', '4', '8', '0', '', 'some'),
        isTimed: fc.constantFrom(true, true, true, false),
    });
    const fields = ['date', 'lap', 'stroke', 'lengths', 'time'].map((field) => ({ field }));
    const headers = fc.constantFrom('date,lap,stroke,lengths,time_sec', 'Date,No,Style,Laps,Time');
    const property = fc.asyncProperty(
        fc.array(row, { maxLength: 9 }),
        headers,
        fc.constantFrom('lap', 'swim'),
        async (rows, header, rowIs) => {
            // Each row's time is a bit of its own, so the time that was read says which rows were.
            const all = [
                { date: '2026-03-01', lap: '1', stroke: 'free', lengths: '4', isTimed: true },
                ...rows,
            ];
            const lines = all.map(({ date, lap, stroke, lengths, isTimed }, index) =>
                [date, lap, stroke, lengths, isTimed ? 16 << index : ''].join(),
            );
            const answers = { match: { rowIs, columns: fields }, skipsBadRows: true };
            const { swims, skippedRows } = await readAsGuessed([header, ...lines], { answers });
            const seconds = swims
                .flatMap(({ laps }) => laps)
                .reduce((sum, lap) => sum + lap.timeSec + lap.restSec, 0);
            for (const [index, { isTimed, lengths }] of all.entries()) {
                const timesListed = skippedRows.filter((skipped) => skipped.row === index + 2).length;
                if (isTimed || /\d/.test(lengths))
                    expect((seconds & (16 << index) ? 1 : 0) + timesListed).toBe(1);
            }
        },
    );
    await fc.assert(property, { seed: 12, numRuns: 500 });
});

test.each(['#DIV/0!,40', 'about 1500,40', '1500,#DIV/0!'])(
    '"%s" in one of two rows is listed, and the other is read',
    async (cells) => {
        const { swims, skippedRows } = await readAsGuessed([
            'day,distance,time',
            `2026-03-14,${cells}`,
            '2026-03-16,2000,52',
        ]);
        expect(swims).toMatchObject([{ durationSec: 3120 }]);
        expect(skippedRows).toMatchObject([{ row: 2 }]);
    },
);

test('a header with nothing under it says so', async () => {
    await expect(readAsGuessed(['day,distance,time'])).rejects.toThrow('It has no rows under its header.');
});
