/** A label with the "?" that opens its glossary entry. */
import { StyleSheet } from 'react-native';
import { GLOSSARY, type TermKey } from '../../data/glossary';
import { showTerm } from '../../stores/glossaryStore';
import { TOUCH_TARGET } from '../../theme';
import AppText, { type AppTextProps } from './AppText';
import Icon from './Icon';
import Row from './Row';
import Tap from './Tap';

interface HelpLabelProps extends AppTextProps {
    term?: TermKey;
}

const ICON_SIZE = 16;

export default function HelpLabel({ term, ...text }: HelpLabelProps) {
    return (
        <Row gap="xs" style={styles.label}>
            <AppText variant="caption" ink="secondary" {...text} />
            {term && (
                <Tap
                    aria-label={`About ${GLOSSARY[term].title}`}
                    onPress={() => showTerm(term)}
                    style={styles.help}
                >
                    <Icon name="help-circle-outline" size={ICON_SIZE} />
                </Tap>
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    label: { flexShrink: 1, zIndex: 1 },
    // The target is thumb-sized, but takes up only the icon's room.
    help: { alignItems: 'center', margin: (ICON_SIZE - TOUCH_TARGET) / 2 },
});
