/** The warning, the word to type and the button that deletes all data, for a page to lay out. */
import { type ReactNode, useState } from 'react';
import { useEraseEverything } from '../../hooks/mutations/useEraseEverything';
import Button from '../common/Button';
import Notice from '../common/Notice';
import TextField from '../common/TextField';

interface DeleteEverythingProps {
    onDeleted?: () => unknown;
    children(form: ReactNode, button: ReactNode): ReactNode;
}

const WORD = 'DELETE';

export default function DeleteEverything({ onDeleted, children }: DeleteEverythingProps) {
    const erase = useEraseEverything();
    const [typed, setTyped] = useState('');
    return children(
        <>
            <Notice
                icon="alert-outline"
                title="This can’t be undone"
                text="It removes every workout, record, goal, plan and draft from this phone, with your settings, and ends Lanenote’s access to Strava. Backups that you saved stay where they are."
            />
            <TextField
                label={`Type ${WORD} to confirm`}
                autoCapitalize="characters"
                value={typed}
                onChangeText={setTyped}
            />
        </>,
        <Button
            look="danger"
            label="Delete everything"
            disabled={typed.trim() !== WORD}
            onPress={() => erase(onDeleted)}
        />,
    );
}
