/** The furthest that the swimmer has gone in one session. */
import { formatMetresIn } from '../../utils/format';
import { sumBy } from '../../utils/maths';
import { poolMetres } from '../../utils/units';
import { LONGEST_KEY } from '../history/bestValues';
import { metresOf } from '../metrics/totals';
import { figures, type InsightRule } from './finding';

/** A step up that calls for an easy swim next. */
const BIG_STEP = { share: 1.25, leastMetres: 1000 };

export const longestSwim: InsightRule = ({ swim, history, profile, doubts }) => {
    const previousMetres = -(history.bests.get(LONGEST_KEY) ?? NaN);
    const metres = metresOf(swim);
    const doubtedMetres = sumBy(doubts, (doubt) => doubt.count) * poolMetres(swim.pool);
    if (!(metres - doubtedMetres >= previousMetres + 1)) return null;

    const shown = (value: number) => formatMetresIn(value, profile.unit);
    return {
        kind: 'longest_swim',
        tone: 'strength',
        // Every other swim is the longest so far in a log that is only days old.
        weight: 50 + Math.min(history.recent.length, 10) * 3,
        chip: 'Longest swim',
        text: `Your longest swim so far, ${shown(metres)}`,
        figures: figures({ 'This swim': shown(metres), 'Previous longest': shown(previousMetres) }),
        headlines: ['Your longest swim so far', `${shown(metres)}, your furthest yet`],
        sentences: [
            `This is the longest swim in your log, ${shown(metres - previousMetres)} beyond the next.`,
            `No earlier swim in your log went this far: the longest was ${shown(previousMetres)}.`,
        ],
        advice: metres > Math.max(previousMetres * BIG_STEP.share, BIG_STEP.leastMetres) ? ['easy'] : [],
    };
};
