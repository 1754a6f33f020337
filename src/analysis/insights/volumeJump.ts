/** Seven days held half as much again as a usual week. It is said once in a build-up. */
import { mean } from 'es-toolkit/math';
import type { InsightOf } from '../../models/insight';
import type { Summary } from '../../models/summary';
import { formatMetresIn, formatPercent } from '../../utils/format';
import { roundFloatError } from '../../utils/maths';
import type { CoachFacts } from './focus';
import { figures, type Voice, type Wording } from './wording';

type VolumeJump = InsightOf<'volume_jump'>;

const JUMP = { overUsual: 1.5, overBiggest: 1.2, leastSwims: 3, restedAfterDays: 3 };
const BUILD_UP_DAYS = 21;

/** As of one swim, given those before it. Each of the four earlier weeks must have had a swim. */
function jumpAt(today: Pick<Summary, 'day' | 'metres'>, earlier: readonly Summary[]): VolumeJump | null {
    const isRested = today.day - (earlier.at(-1)?.day ?? -Infinity) > JUMP.restedAfterDays;
    if (isRested || today.day - (earlier.at(1 - JUMP.leastSwims)?.day ?? -Infinity) >= 7) return null;
    const weeks = [today.metres, 0, 0, 0, 0];
    const firstDay = today.day - weeks.length * 7;
    earlier
        .filter(({ day }) => day > firstDay)
        .forEach(({ day, metres, mostlyInDoubt }) => {
            const weeksAgo = Math.max(0, Math.floor((today.day - day) / 7));
            if (!mostlyInDoubt) weeks[weeksAgo] = (weeks[weeksAgo] ?? 0) + metres;
        });
    if (weeks.includes(0)) return null;
    const [weekMetres = 0, ...before] = weeks.map(roundFloatError);
    const usualMetres = mean(before);
    const isJump =
        weekMetres >= Math.max(usualMetres * JUMP.overUsual, Math.max(...before) * JUMP.overBiggest);
    return isJump ? { kind: 'volume_jump', weekMetres, usualMetres } : null;
}

export function detect({ metres, day, history: { recent } }: CoachFacts): VolumeJump | null {
    const jump = jumpAt({ day, metres }, recent);
    const wasSaid =
        jump &&
        recent.some(
            (other, index) =>
                day - other.day <= BUILD_UP_DAYS &&
                !other.mostlyInDoubt &&
                jumpAt(other, recent.slice(0, index)),
        );
    return wasSaid ? null : jump;
}

export function describe({ weekMetres, usualMetres }: VolumeJump, { unit }: Voice): Wording {
    const [week, usual] = [formatMetresIn(weekMetres, unit), formatMetresIn(usualMetres, unit)];
    const percent = formatPercent(weekMetres / usualMetres - 1);
    return {
        tone: 'work-on',
        chip: `Volume up ${percent}`,
        text: `${week} in seven days, ${percent} above your usual week`,
        headlines: [],
        sentence: `You have now swum ${week} in seven days, against a weekly average of ${usual} before.`,
        meaning: 'Shoulders adapt more slowly than fitness does, so follow a big week with an easy swim.',
        figures: figures({ 'Last seven days': week, 'Average of the four weeks before': usual }),
        laps: null,
    };
}
