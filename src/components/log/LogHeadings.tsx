/** The headings of the manual log's columns, which stay at the top as its rows scroll. */
import { View } from 'react-native';
import { themedStyles } from '../../hooks/ui/useTheme';
import type { ExtentField } from '../../models/logForm';
import { radius, space, TOUCH_TARGET } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import { CELL_GAP } from './LogRowView';
import { COLUMN_WEIGHTS, FIELD_WORDS } from './logWords';

export const TABLE_PADDING = 6;

export default function LogHeadings({ extent }: { extent: ExtentField }) {
    const styles = useStyles();
    const headings = [
        [FIELD_WORDS.reps.label, COLUMN_WEIGHTS.reps],
        ['Stroke', COLUMN_WEIGHTS.stroke],
        [FIELD_WORDS[extent].label, COLUMN_WEIGHTS.extent],
        [FIELD_WORDS.time.label, COLUMN_WEIGHTS.time],
        [FIELD_WORDS.strokes.label, COLUMN_WEIGHTS.strokes],
        [FIELD_WORDS.rest.label, COLUMN_WEIGHTS.gap],
    ] as const;
    return (
        <View style={styles.behind}>
            <Row aria-hidden style={styles.headings}>
                {headings.map(([heading, flex]) => (
                    <View key={heading} style={[styles.column, { flex }]}>
                        <AppText
                            variant="caption"
                            ink="secondary"
                            align="center"
                            maxFontSizeMultiplier={1}
                            style={styles.heading}
                        >
                            {heading}
                        </AppText>
                    </View>
                ))}
            </Row>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    behind: { backgroundColor: colors.page },
    headings: {
        gap: CELL_GAP,
        paddingHorizontal: TABLE_PADDING,
        paddingTop: space.md,
        paddingBottom: space.sm,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.raised,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
        backgroundColor: colors.card,
    },
    column: { minWidth: TOUCH_TARGET },
    // On a small phone a heading is a little wider than its column.
    heading: { marginHorizontal: -space.sm },
}));
