/** Deletes everything, once the swimmer has typed the word, and returns to onboarding. */
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../components/common/Button';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import TextField from '../components/common/TextField';
import { useTask } from '../hooks/mutations/useTask';
import { hideToast } from '../services/device/toasts';
import { eraseEverything } from '../services/eraseEverything';
import { useProfileStore } from '../stores/profileStore';

const WORD = 'DELETE';

export default function DeleteDataScreen() {
    const run = useTask();
    const queries = useQueryClient();
    const [typed, setTyped] = useState('');
    const erase = () =>
        run(
            'Deleting everything',
            async (services) => {
                // An offer to undo holds a copy of a workout.
                hideToast();
                await eraseEverything(services);
                queries.removeQueries({ type: 'inactive' });
                useProfileStore.setState({ profile: null });
            },
            { onFault: 'Not everything could be deleted. Try again.' },
        );
    return (
        <Screen
            title="Delete all data"
            footer={
                <Button
                    look="danger"
                    label="Delete everything"
                    disabled={typed.trim() !== WORD}
                    onPress={erase}
                />
            }
        >
            <Notice
                icon="alert-outline"
                title="This can’t be undone"
                text="It removes every workout, record, goal, plan and draft from this phone, with your settings and any Strava connection."
            />
            <TextField
                label={`Type ${WORD} to confirm`}
                autoCapitalize="characters"
                value={typed}
                onChangeText={setTyped}
            />
        </Screen>
    );
}
