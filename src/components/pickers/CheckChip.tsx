/** A chip that is ticked or not. */
import { StyleSheet } from 'react-native';
import Chip from '../common/Chip';
import Tap from '../common/Tap';

interface CheckChipProps {
    label: string;
    isChecked: boolean;
    onChange(isChecked: boolean): unknown;
}

export default function CheckChip({ label, isChecked, onChange }: CheckChipProps) {
    return (
        <Tap
            role="checkbox"
            aria-label={label}
            aria-checked={isChecked}
            onPress={() => onChange(!isChecked)}
            style={styles.target}
        >
            <Chip
                label={label}
                icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                ink={isChecked ? 'accent' : 'text'}
            />
        </Tap>
    );
}

const styles = StyleSheet.create({ target: { maxWidth: '100%' } });
