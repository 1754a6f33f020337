/** Finds the pool swims among a FIT file's sessions, each with its own laps and lengths. */
import {
    type FitFile,
    type FitLap,
    type FitLength,
    type FitSession,
    isActive,
    SPORT_SWIMMING,
    SUB_SPORT_OPEN_WATER,
} from './profile';
import { splitByStart } from './splitByStart';

export interface PoolSession {
    session: FitSession;
    laps: FitLap[];
    lengths: FitLength[];
}

function isPoolSwim({ session, lengths }: PoolSession, hasPositions: boolean): boolean {
    const hasLengths = lengths.some(isActive);
    if (hasLengths && session.poolLengthCm) return true;
    if (session.sport !== SPORT_SWIMMING || session.subSport === SUB_SPORT_OPEN_WATER) return false;
    return hasLengths || !(hasPositions || session.latitude !== undefined);
}

export function poolSessionsOf(file: FitFile): PoolSession[] {
    // A watch that ran out of battery leaves lengths and no summary.
    const unfinished = file.lengths.slice(0, 1).map(({ startSec }) => ({ sport: SPORT_SWIMMING, startSec }));
    const sessions: FitSession[] = file.sessions.length > 0 ? file.sessions : unfinished;

    const laps = splitByStart(sessions, file.laps, (lap) => lap.startSec);
    const lengths = splitByStart(sessions, file.lengths, (length) => length.startSec);
    const positions = splitByStart(sessions, file.positions, (position) => position.atSec);
    return sessions
        .map((session, index) => ({ session, laps: laps[index] ?? [], lengths: lengths[index] ?? [] }))
        .filter((candidate, index) => isPoolSwim(candidate, Boolean(positions[index]?.length)));
}
