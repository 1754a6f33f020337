/** Connecting to Strava, syncing and disconnecting, each with a line that says how it went. */
import { useState } from 'react';
import { hasStravaHistory, loadStravaLink, removeStravaHistory } from '../../services/database/stravaLink';
import type { StravaDependencies } from '../../services/dependencies';
import { createStravaClient } from '../../services/strava/client';
import { connect, disconnect, forgetConnection } from '../../services/strava/connection';
import { StravaFailure } from '../../services/strava/failures';
import type { Credentials } from '../../services/strava/grant';
import { describeSync, syncSwims } from '../../services/strava/sync';
import { formatCount } from '../../utils/format';
import { useServices } from '../app/useServices';
import { useProfile } from '../queries/useProfile';
import { useRead } from '../queries/useRead';
import { type Tools, useTask } from './useTask';

export interface StravaReport {
    result?: string;
    problem?: string;
}

const NOT_REVOKED = 'Strava couldn’t be told. To end the access there too, go to strava.com/settings/apps.';
const FAULT = 'That didn’t work. Your workouts are safe. Try again.';

export function useStravaStatus() {
    return useRead(['strava'], async (sql) => ({
        link: await loadStravaLink(sql),
        hasHistory: await hasStravaHistory(sql),
    }));
}

export function useStrava(parts: StravaDependencies) {
    const { database, now } = useServices();
    const { pool } = useProfile();
    const run = useTask();
    const [report, setReport] = useState<StravaReport>({});
    const connector = { ...parts, database, now };

    const attempt = (label: string, work: (tools: Tools) => Promise<StravaReport>, cancellable = false) =>
        run(
            label,
            async (tools) => {
                setReport({});
                try {
                    setReport(await work(tools));
                } catch (error) {
                    if (!(error instanceof StravaFailure)) throw error;
                    setReport({ problem: error.message });
                }
            },
            { cancellable, onFault: FAULT },
        );

    async function sync({ checkpoint, signal }: Tools): Promise<StravaReport> {
        const client = createStravaClient(connector, parts.secrets, signal);
        const { counts, failure } = await syncSwims({ client, database, usualPool: pool, now, checkpoint });
        if (failure?.kind === 'disconnected' || failure?.kind === 'missing-scope')
            await forgetConnection(connector);
        return {
            result: failure && counts.added === 0 ? undefined : describeSync(counts),
            problem: failure?.message,
        };
    }

    return {
        report,
        sync: () => attempt('Syncing with Strava', sync, true),
        connect: (credentials: Credentials) =>
            attempt('Connecting to Strava', async () => {
                await connect(connector, credentials);
                return {};
            }),
        disconnect: () =>
            attempt('Disconnecting', async () => ({
                problem: (await disconnect(connector)) ? undefined : NOT_REVOKED,
                result: 'Disconnected. Your workouts are kept.',
            })),
        removeWorkouts: () =>
            attempt('Removing workouts', async ({ checkpoint }) => {
                const count = await database.write((sql) => removeStravaHistory(sql, checkpoint));
                return { result: `${formatCount(count, 'workout')} from Strava removed` };
            }),
    };
}
