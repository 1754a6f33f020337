/** What the swimmer is told about backups, a restore and a recovery. */

export interface BackupStatus {
    /** Null before the first backup. */
    lastMadeAt: number | null;
    /** Swims that were typed or corrected since, which no file could bring back. */
    swimsAtRisk: number;
}

export interface SwimCounts {
    total: number;
    /** Added or changed since the last backup. */
    newer: number;
}

/** What a damaged log no longer holds. */
export interface Losses {
    savedSwims: number;
    /** When each lost swim started, oldest first. Null when not even that can be read. */
    lostStarts: number[] | null;
    /** What else is gone, in the swimmer's words. */
    others: string[];
}
