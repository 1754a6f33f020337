/** The manual log's rows, under headings that stay put. The row in focus is kept in view above the number pad. */
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { themedStyles } from '../../hooks/ui/useTheme';
import type { FormReading } from '../../logForm/readForm';
import { afterAddRow, ghostOf } from '../../logForm/typing';
import { radius, space } from '../../theme';
import Button from '../common/Button';
import Divider from '../common/Divider';
import { pageContent } from '../common/Page';
import Row from '../common/Row';
import Stack from '../common/Stack';
import LogHeadings, { TABLE_PADDING } from './LogHeadings';
import LogRowView, { type LogRowViewProps, type RowSheetTarget } from './LogRowView';
import RowSheet from './RowSheet';
import TotalCell from './TotalCell';
import TotalProblem from './TotalProblem';

interface LogTableProps {
    editor: LogEditor;
    reading: FormReading;
    above: ReactElement;
    below: ReactNode;
}

type Item = Parameters<typeof LogHeadings>[0] | LogRowViewProps;

/** The list's header is its child 0, so the headings are child 1. */
const STICKY = [1];

/** Below this, six cells need the page's margins too. */
const NARROW_SCREEN = 360;

function TableItem({ item }: { item: Item }) {
    const styles = useStyles();
    if (!('row' in item)) return <LogHeadings {...item} />;
    return (
        <View style={styles.inCard}>
            <LogRowView {...item} />
        </View>
    );
}

const renderItem = ({ item }: { item: Item }) => <TableItem item={item} />;

export default function LogTable({ editor, reading, above, below }: LogTableProps) {
    const styles = useStyles();
    const { typing, form, problems, update } = editor;
    const { focus, extent } = typing;
    const margin = useWindowDimensions().width < NARROW_SCREEN ? space.xs : space.lg;
    const besideTable = { paddingHorizontal: space.lg - margin };
    const [opened, setOpened] = useState<RowSheetTarget | null>(null);

    const estimates = new Map(
        reading.rows.map(({ place, lap }) => [place, lap.timeEstimated ? lap.timeSec : null]),
    );
    const rows = form.rows.map((row, index): LogRowViewProps => ({
        index,
        row,
        pool: form.pool,
        extent,
        estimateSec: estimates.get(index) ?? null,
        focus: focus?.row === index ? { field: focus.field, ghost: ghostOf(typing) } : null,
        problems: problems.filter(({ cell }) => cell.row === index),
        update,
        onOpen: setOpened,
    }));

    const list = useRef<FlatList<Item>>(null);
    const [viewHeight, setViewHeight] = useState(0);
    const [contentHeight, setContentHeight] = useState(0);
    /** Until the focus is in view, each batch of rows that the list draws is a reason to try again. */
    const isSeeking = useRef(false);
    const reveal = useEffectEvent(() => {
        isSeeking.current = focus?.row === null;
        if (focus?.row === null) list.current?.scrollToOffset({ offset: contentHeight, animated: false });
        else if (typeof focus?.row === 'number' && focus.row < rows.length)
            list.current?.scrollToIndex({ index: focus.row + 1, viewPosition: 0.7, animated: false });
    });
    useEffect(() => reveal(), [focus, viewHeight]);
    useEffect(() => {
        if (isSeeking.current) reveal();
    }, [contentHeight]);

    const footer = (
        <Stack gap="md">
            <Stack style={[styles.inCard, styles.foot]}>
                <Divider />
                <Row spread wrap>
                    <Button
                        compact
                        look="link"
                        icon="plus"
                        label="Add set"
                        onPress={() => update(afterAddRow)}
                    />
                    <TotalCell editor={editor} reading={reading} />
                </Row>
                <TotalProblem editor={editor} />
            </Stack>
            {below && focus?.row !== null && <View style={besideTable}>{below}</View>}
        </Stack>
    );
    return (
        <>
            <FlatList<Item>
                ref={list}
                data={[{ extent }, ...rows]}
                renderItem={renderItem}
                ListHeaderComponent={above}
                ListHeaderComponentStyle={[styles.above, besideTable]}
                ListFooterComponent={footer}
                stickyHeaderIndices={STICKY}
                removeClippedSubviews={false}
                initialNumToRender={12}
                windowSize={7}
                keyboardShouldPersistTaps="always"
                onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_width, height) => setContentHeight(height)}
                onScrollBeginDrag={() => (isSeeking.current = false)}
                onScrollToIndexFailed={({ index, averageItemLength }) => {
                    isSeeking.current = true;
                    list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
                }}
                contentContainerStyle={{
                    ...pageContent,
                    gap: 0,
                    paddingBottom: space.sm,
                    paddingHorizontal: margin,
                }}
            />
            {opened && <RowSheet editor={editor} target={opened} onClose={() => setOpened(null)} />}
        </>
    );
}

const useStyles = themedStyles((colors) => ({
    above: { paddingBottom: space.md },
    inCard: {
        paddingHorizontal: TABLE_PADDING,
        paddingBottom: space.xs,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: colors.raised,
        backgroundColor: colors.card,
    },
    foot: {
        gap: TABLE_PADDING,
        paddingBottom: TABLE_PADDING,
        borderBottomWidth: 1,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
    },
}));
