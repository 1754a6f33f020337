import { brief, sessionOf, set } from '../../../../test/briefings';

const typed = (...rows) => brief(sessionOf(rows.flat()));
const rested = { restSec: 20 };

describe('a typed set', () => {
    test('that went out too fast has faded, and had no fast swim in it', () => {
        const { kinds, nextStep } = typed(set(200, [165, 184, 186], rested));
        expect(kinds).toContain('pace_drop');
        expect(nextStep).toMatch(/^Begin easier.*Swim 3 × 200 free on 20 s rest/);
    });

    test('whose last repeat blew up had no easy swim in it', () => {
        const { paragraph, nextStep } = typed(set(200, [170, 171, 170, 192], rested));
        expect(paragraph).toContain('until the last, which took 3:12');
        expect(nextStep).toMatch(/^Carry that pace through the last one/);
    });

    test('on one send-off is one line, though its rests differ', () => {
        const laps = [90, 90, 90, 90, 91, 91, 91, 91].flatMap((sec) =>
            set(100, [sec], { sendOffSec: 105, restSec: 105 - sec }),
        );
        expect(typed(laps).paragraph).toContain('The main set was 8 × 100 free on 1:45');
    });

    test('is next asked for on a send-off that leaves some rest', () => {
        const { keySet } = typed(set(100, new Array(10).fill(89), { sendOffSec: 90, restSec: 1 }));
        expect(keySet.sendOffSec - keySet.targetSec).toBeGreaterThanOrEqual(3);
    });
});

describe('typed rows keep', () => {
    const marked = { restSec: 20, inMainSet: true };

    test('their kit', () => {
        const { paragraph } = typed(
            set(200, [180, 181, 180], marked),
            set(100, [88, 88, 89, 88], { ...marked, kit: ['pull-buoy'] }),
            set(50, [42, 42, 43, 42, 42, 42], { ...marked, kit: ['fins'] }),
        );
        expect(paragraph).toContain('3 × 200 free, 4 × 100 pull and 6 × 50 free with fins');
        expect(paragraph).toContain('Ten swims with kit are left out');
    });

    test('their kick and drill', () => {
        const { everything } = typed(
            set(300, [280], marked),
            set(200, [260], { ...marked, stroke: 'kick' }),
            set(100, [120], { ...marked, stroke: 'drill' }),
        );
        expect(everything).toContain('a 200 kick');
        expect(everything).not.toContain('ladder');
    });

    test('their stroke, at any pace', () => {
        const { analysis } = typed(
            set(100, [88, 89], { ...marked, stroke: 'fly' }),
            set(100, [90, 89, 90, 91], marked),
        );
        expect(analysis.briefing.subject.key).toMatchObject({ stroke: 'free', times: [90, 89, 90, 91] });
    });
});
