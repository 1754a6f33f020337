/**
 * Long work awaits this between small steps, with the share done from 0 to 1. It reports progress, lets
 * the screen answer, and rejects with `Cancelled` once the swimmer has cancelled.
 */
export type Checkpoint = (shareDone: number) => Promise<void>;
