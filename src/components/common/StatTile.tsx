/** One metric on a tile, with its "?". Tiles share a wrapping row. */
import { StyleSheet } from 'react-native';
import type { TermKey } from '../../data/glossary';
import { space } from '../../theme';
import Card from './Card';
import Figure from './Figure';
import HelpLabel from './HelpLabel';

interface StatTileProps {
    label: string;
    term?: TermKey;
    value: string;
    unit?: string;
}

export default function StatTile({ label, term, value, unit }: StatTileProps) {
    return (
        <Card style={styles.tile}>
            <HelpLabel term={term}>{label}</HelpLabel>
            <Figure value={value} unit={unit} />
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, minWidth: '22%', alignSelf: 'stretch', gap: 2, padding: space.md },
});
