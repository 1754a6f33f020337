/** A sheet with a choice of one from a list. It closes on a choice. */
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import Option from '../pickers/Option';

export interface ChoiceProps<T> {
    name: string;
    choices: readonly T[];
    chosen: T;
    labelOf(choice: T): string;
    detailOf?(choice: T): string | undefined;
    onChoose(choice: NoInfer<T>): void;
}

export default function ChoiceSheet<T>(props: ChoiceProps<T> & { onClose(): void }) {
    const { name, choices, chosen, labelOf, detailOf, onChoose, onClose } = props;
    return (
        <Sheet title={name} onClose={onClose}>
            <Stack gap="sm" role="radiogroup" aria-label={name}>
                {choices.map((choice) => (
                    <Option
                        key={labelOf(choice)}
                        label={labelOf(choice)}
                        detail={detailOf?.(choice)}
                        isChosen={choice === chosen}
                        onPress={() => {
                            onChoose(choice);
                            onClose();
                        }}
                    />
                ))}
            </Stack>
        </Sheet>
    );
}
