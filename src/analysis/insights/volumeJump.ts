/** Seven days held half as much again as a usual week. It is said once in a build-up. */
import type { InsightOf } from '../../models/insight';
import type { Summary } from '../../models/summary';
import { formatMetresIn, formatPercent } from '../../utils/format';
import { mean, roundFloatError } from '../../utils/maths';
import { metresOf } from '../metrics/totals';
import type { CoachFacts } from './focus';
import { figures, type Voice, type Wording } from './wording';

type VolumeJump = InsightOf<'volume_jump'>;
type Swims = readonly Pick<Summary, 'day' | 'metres'>[];

const JUMP = { overUsual: 1.5, overBiggest: 1.2, leastSwims: 3 };
const WEEKS_COMPARED = 4;
const BUILD_UP_DAYS = 21;

/** As of the last of some swims. Each of the four weeks before must have had a swim. */
function jumpIn(swims: Swims): VolumeJump | null {
    const today = swims.at(-1)?.day ?? 0;
    const weeks = new Array<number>(WEEKS_COMPARED + 1).fill(0);
    let swimsThisWeek = 0;
    for (const { day, metres } of swims) {
        const weeksAgo = Math.max(0, Math.floor((today - day) / 7));
        if (weeksAgo <= WEEKS_COMPARED) weeks[weeksAgo] = (weeks[weeksAgo] ?? 0) + metres;
        if (weeksAgo === 0) swimsThisWeek++;
    }
    const [weekMetres = 0, ...before] = weeks.map(roundFloatError);
    const usualMetres = mean(before);
    const isJump =
        swimsThisWeek >= JUMP.leastSwims &&
        before.every(Boolean) &&
        weekMetres >= Math.max(usualMetres * JUMP.overUsual, Math.max(...before) * JUMP.overBiggest);
    return isJump ? { kind: 'volume_jump', weekMetres, usualMetres } : null;
}

export function detect({ swim, day, history }: CoachFacts): VolumeJump | null {
    const earlier = history.recent.filter(({ mostlyInDoubt }) => !mostlyInDoubt);
    const jump = jumpIn([...earlier, { day, metres: metresOf(swim) }]);
    const wasSaid = () =>
        earlier.some(
            (other, index) => day - other.day <= BUILD_UP_DAYS && jumpIn(earlier.slice(0, index + 1)),
        );
    return jump && !wasSaid() ? jump : null;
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
