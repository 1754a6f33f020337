/** A button for something that can't be undone, which asks first. */
import { useState } from 'react';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

interface ConfirmButtonProps {
    label: string;
    consequence: string;
    confirmLabel: string;
    onConfirm(): unknown;
}

export default function ConfirmButton({ label, consequence, confirmLabel, onConfirm }: ConfirmButtonProps) {
    const [isAsking, setAsking] = useState(false);
    const confirm = () => {
        setAsking(false);
        onConfirm();
    };
    return (
        <>
            <Button compact look="dangerLink" label={label} onPress={() => setAsking(true)} />
            {isAsking && (
                <Sheet title={`${label}?`} onClose={() => setAsking(false)}>
                    <AppText ink="secondary">{consequence}</AppText>
                    <Button look="danger" label={confirmLabel} onPress={confirm} />
                </Sheet>
            )}
        </>
    );
}
