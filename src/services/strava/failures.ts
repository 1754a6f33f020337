/** Each way in which talking to Strava can fail, with what to tell the swimmer. */
import { format } from 'date-fns/format';
import { Refusal } from '../../models/errors';

const MESSAGES = {
    offline: 'No connection, try later',
    stopped: 'Stopped. Sync again to carry on.',
    'timed-out': 'Strava took too long to answer. Try again later.',
    'rate-limited': 'Strava’s limit is reached.',
    'server-error': 'Strava is having trouble. Try again later.',
    'bad-reply': 'Strava sent a reply that Lanenote doesn’t understand. Try again later.',
    'not-found': 'Strava couldn’t find your activities. Try again later.',
    rejected: 'Strava didn’t accept the connection. Disconnect, then connect again.',
    disconnected: 'Strava has ended the connection. Your workouts are kept. Connect again to sync.',
    'missing-scope':
        'Lanenote isn’t allowed to read your activities. Connect again, and leave that box ticked.',
    inactive:
        'Your Strava API application is inactive. Renew your subscription, then reactivate it at strava.com/settings/api.',
    'wrong-credentials': 'Strava didn’t accept that client ID and secret. Check both, and try again.',
    denied: 'Strava wasn’t connected. If it showed an error, check the client ID, and that the callback domain is localhost.',
    'wrong-state': 'That sign-in didn’t start here, so it was ignored. Try again.',
} as const;

export const NOT_REVOKED =
    'Strava couldn’t be told. To end the access there too, go to strava.com/settings/apps.';

export type FailureKind = keyof typeof MESSAGES;

/** It never carries the error that caused it, because that holds the request and so the tokens. */
export class StravaFailure extends Refusal {
    constructor(
        readonly kind: FailureKind,
        resumeAt?: number,
    ) {
        super(
            MESSAGES[kind] + (resumeAt ? ` Sync again after ${format(resumeAt, 'HH:mm')} to carry on.` : ''),
        );
    }
}

export function isFailure(error: unknown, kind: FailureKind): boolean {
    return error instanceof StravaFailure && error.kind === kind;
}
