/** Connecting to Strava, syncing and disconnecting, each with a line that says how it went. */
import { difference } from 'es-toolkit/array';
import { useEffect } from 'react';
import type { DuplicateChoice } from '../../models/duplicate';
import { removeStravaHistory } from '../../services/database/stravaLink';
import type { StravaDependencies } from '../../services/dependencies';
import { showToast } from '../../services/device/toasts';
import { createStravaClient } from '../../services/strava/client';
import { connect, disconnect, loseConnection } from '../../services/strava/connection';
import { NOT_REVOKED, StravaFailure } from '../../services/strava/failures';
import type { Credentials } from '../../services/strava/grant';
import {
    answerQuestions,
    type Question,
    type SyncJob,
    type SyncResult,
    syncSwims,
} from '../../services/strava/sync';
import { describeProblem, describeSync } from '../../services/strava/syncWords';
import { type StravaReport, useStravaStore } from '../../stores/stravaStore';
import { createCheckpoint } from '../../utils/checkpoints';
import { formatCount } from '../../utils/format';
import { useDependencies } from '../app/useDependencies';
import { useProfile } from '../queries/useProfile';
import { useRoutes } from '../ui/useRoutes';
import { type Tools, useTask } from './useTask';

const FAULT = 'That didn’t work. Your workouts are safe. Try again.';

export function useStrava(parts: StravaDependencies) {
    const { database, now } = useDependencies();
    const { pool } = useProfile();
    const routes = useRoutes();
    const run = useTask();
    const { report, syncing } = useStravaStore();
    // What has been read isn't shown again, but questions wait for their answers.
    useEffect(
        () => () => useStravaStore.setState(({ report: { questions } }) => ({ report: { questions } })),
        [],
    );
    const connector = { ...parts, database, now };

    const attempt = (label: string, work: (tools: Tools) => Promise<StravaReport>, background = false) =>
        run(
            label,
            async (tools) => {
                useStravaStore.setState({ report: {} });
                try {
                    useStravaStore.setState({ report: await work(tools) });
                } catch (error) {
                    if (!(error instanceof StravaFailure)) throw error;
                    useStravaStore.setState({ report: { problem: error.message } });
                }
            },
            { onFault: FAULT, background },
        );

    async function runJob(work: (job: SyncJob) => Promise<SyncResult>): Promise<SyncResult> {
        const stopper = new AbortController();
        const show = (shareDone: number) =>
            useStravaStore.setState({ syncing: { shareDone, stop: () => stopper.abort() } });
        const client = createStravaClient(connector, parts.secrets, stopper.signal);
        const checkpoint = createCheckpoint(show, stopper.signal);
        show(0);
        try {
            return await work({ client, database, usualPool: pool, now, checkpoint });
        } finally {
            useStravaStore.setState({ syncing: null });
        }
    }

    const inBackground = (work: (job: SyncJob) => Promise<SyncResult>, stillOpen: Question[] = []) =>
        attempt(
            'Syncing with Strava',
            async () => {
                const done = await runJob(work);
                const { failure, counts } = done;
                if (failure?.kind === 'disconnected' || failure?.kind === 'missing-scope')
                    await loseConnection(connector);

                const questions = [...done.questions, ...stillOpen];
                const summary = describeSync({ ...done, questions });
                const problem = describeProblem(done);
                if (!routes.isFocused() && failure?.kind !== 'stopped')
                    showToast(problem ?? `Strava: ${summary}`, {
                        label: 'Open',
                        onPress: () => routes.navigate('Strava'),
                    });
                return { result: problem && !counts.added ? undefined : summary, problem, questions };
            },
            true,
        );

    return {
        report,
        syncing,
        sync: () => inBackground(syncSwims),
        answer: (questions: readonly Question[], choice: DuplicateChoice) =>
            inBackground(
                (job) => answerQuestions(questions, choice, job),
                difference(report.questions ?? [], questions),
            ),
        connect: (credentials?: Credentials) =>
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

export type StravaActions = ReturnType<typeof useStrava>;
