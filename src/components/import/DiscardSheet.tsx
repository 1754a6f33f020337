/** Asks before Back throws away what the swimmer has done. */
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

interface DiscardSheetProps {
    title: string;
    text: string;
    onDiscard(): void;
    onClose(): void;
}

export default function DiscardSheet({ title, text, onDiscard, onClose }: DiscardSheetProps) {
    const discard = () => {
        onClose();
        onDiscard();
    };
    return (
        <Sheet title={title} onClose={onClose}>
            <AppText ink="secondary">{text}</AppText>
            <Button label="Keep going" onPress={onClose} />
            <Button look="dangerLink" label="Discard" onPress={discard} />
        </Sheet>
    );
}
