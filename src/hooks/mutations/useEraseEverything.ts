/** Deletes all data, after which the app is back at onboarding. */
import { useQueryClient } from '@tanstack/react-query';
import { Refusal } from '../../models/errors';
import { hideToast, showError } from '../../services/device/toasts';
import { eraseEverything } from '../../services/eraseEverything';
import { NOT_REVOKED } from '../../services/strava/failures';
import { useProfileStore } from '../../stores/profileStore';
import { useStravaStore } from '../../stores/stravaStore';
import { useTask } from './useTask';

export function useEraseEverything(): (onDeleted?: () => unknown) => Promise<void> {
    const run = useTask();
    const queries = useQueryClient();
    return (onDeleted) =>
        run(
            'Deleting everything',
            async (services) => {
                const isRevoked = await eraseEverything(services);
                // An offer to undo, and a sync's open questions, hold copies of swims.
                hideToast();
                useStravaStore.setState({ report: {} });
                queries.removeQueries({ type: 'inactive' });
                useProfileStore.setState({ profile: null });
                if (!isRevoked) showError(new Refusal(NOT_REVOKED), NOT_REVOKED);
                onDeleted?.();
            },
            { onFault: 'Not everything could be deleted. Try again.' },
        );
}
