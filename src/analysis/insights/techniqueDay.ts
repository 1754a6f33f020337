/** A quarter or more of the distance was drill or kick. */
import { formatDistance, formatPercent } from '../../utils/format';
import { sumBy } from '../../utils/maths';
import { capitalised, listed } from '../../utils/words';
import { distanceOf, distanceOfLengths } from '../metrics/totals';
import { figures, type InsightRule } from './finding';

const LEAST_SHARE = 0.25;

export const techniqueDay: InsightRule = ({ swim, byStroke }) => {
    const kinds = (['drill', 'kick'] as const).filter((kind) => byStroke.has(kind));
    const distance = distanceOfLengths(
        sumBy(kinds, (kind) => byStroke.get(kind)?.length ?? 0),
        swim.pool,
    );
    const share = distance / distanceOf(swim);
    if (share < LEAST_SHARE) return null;

    const work = listed(kinds);
    const amount = formatDistance(distance, swim.pool.unit);
    const percent = formatPercent(share);
    return {
        kind: 'technique_day',
        tone: 'strength',
        weight: 42 + share * 50,
        chip: `${percent} ${work}`,
        text: `A technique day, with ${amount} of ${work}`,
        figures: figures({ [capitalised(work)]: amount, 'Share of the swim': percent }),
        headlines: ['A day for technique', `${amount} given to ${work}`],
        sentences: [
            `You gave ${amount} to ${work}, where the aim is feel and not speed, so pace says little today.`,
            `${capitalised(work)} made up ${percent} of the distance: useful work that a score built on pace can’t reward.`,
        ],
        advice: ['steady'],
    };
};
