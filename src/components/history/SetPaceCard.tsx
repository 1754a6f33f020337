/** A set's pace this time, and each time that it was swum. */
import { uniq } from 'es-toolkit/array';
import { isLikeEffort, isTimed, type SetHistory } from '../../analysis/progress/setHistory';
import { useDay } from '../../hooks/ui/useDay';
import type { SetOuting } from '../../models/views';
import { formatDate } from '../../utils/days';
import { formatClock } from '../../utils/format';
import ChangeBadge from '../charts/ChangeBadge';
import LineChart from '../charts/LineChart';
import Card from '../common/Card';
import FieldNote from '../common/FieldNote';
import Figure from '../common/Figure';
import Row from '../common/Row';
import { dateOfOuting, howUnlike, paceOfOuting } from './outingWords';

export default function SetPaceCard({ history: { outings, current, first, pool } }: { history: SetHistory }) {
    const today = useDay();
    const timed = outings.filter(isTimed);
    const [oldest, newest] = [timed[0], timed.at(-1)];
    const describe = (outing: SetOuting) => `${dateOfOuting(outing, today)}: ${paceOfOuting(outing)}`;
    const markOf = (outing: SetOuting) => {
        if (outing === current) return 'current';
        return isLikeEffort(outing, current) ? undefined : 'aside';
    };
    const unlike = uniq(
        timed.flatMap((outing) => (markOf(outing) === 'aside' ? howUnlike(outing, current) : [])),
    );
    return (
        <Card>
            {isTimed(current) ? (
                <Row spread wrap>
                    <Figure
                        value={formatClock(current.pace)}
                        unit={`/100 ${pool.unit} ${current.day === today ? 'today' : `on ${formatDate(current.day, today)}`}`}
                    />
                    {first && (
                        <ChangeBadge
                            kind="time"
                            change={Math.round(current.pace) - Math.round(first.pace)}
                            since={first.day}
                        />
                    )}
                </Row>
            ) : (
                <FieldNote hint="It has no pace this time: its laps are estimated, in doubt or not counted." />
            )}
            {oldest && newest && oldest !== newest && (
                <LineChart
                    points={timed.map((outing) => ({ value: outing.pace, mark: markOf(outing) }))}
                    better="lower"
                    summary={`Pace per 100 ${pool.unit} over ${timed.length} times. ${describe(oldest)}. ${describe(newest)}.`}
                    ends={[dateOfOuting(oldest, today), dateOfOuting(newest, today)]}
                    show={formatClock}
                    readoutOf={(index) => describe(timed[index] ?? newest)}
                />
            )}
            {unlike.length > 0 && (
                <FieldNote
                    hint={`Grey dots were swum ${[unlike.sort().slice(0, -1).join(', '), unlike.at(-1)].filter(Boolean).join(' or ')}.`}
                />
            )}
        </Card>
    );
}
