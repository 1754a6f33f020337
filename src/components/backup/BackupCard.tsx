/** What a backup is: when it was made, and how much swimming it holds. */
import { sumBy } from 'es-toolkit/math';
import { useMemo } from 'react';
import { metresOf } from '../../analysis/metrics/totals';
import { useDay } from '../../hooks/ui/useDay';
import type { Backup } from '../../services/backup/backupFile';
import { dayOfSwim } from '../../utils/days';
import { formatCount, formatMetresIn } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Heading from '../common/Heading';
import Stack from '../common/Stack';
import { spanOf, whenMade } from './backupWords';

export default function BackupCard({ backup: { madeAt, workouts, belongings } }: { backup: Backup }) {
    const today = useDay();
    const metres = useMemo(() => sumBy(workouts, (workout) => metresOf(workout)), [workouts]);
    return (
        <Card look="hero">
            <Heading title="In this backup">
                <AppText variant="caption" ink="secondary">
                    {whenMade(madeAt, today)}
                </AppText>
            </Heading>
            <Stack>
                <AppText variant="display">{formatCount(workouts.length, 'swim')}</AppText>
                {workouts.length > 0 && (
                    <AppText variant="small" ink="secondary">
                        {`${formatMetresIn(metres, belongings.profile.unit)} · ${spanOf(workouts.map(dayOfSwim), today)}`}
                    </AppText>
                )}
            </Stack>
        </Card>
    );
}
