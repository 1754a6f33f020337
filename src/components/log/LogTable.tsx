/** The manual log's rows. The row in focus is kept in view above the number pad. */
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LogEditor } from '../../hooks/forms/useLogForm';
import { withNewRow, withoutRow, withRow } from '../../logForm/edits';
import { filledRows } from '../../logForm/rows';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Divider from '../common/Divider';
import { pageContent } from '../common/Page';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import StrokeChoices from '../pickers/StrokeChoices';
import LogRowView from './LogRowView';
import { COLUMNS } from './logWords';

interface LogTableProps {
    editor: LogEditor;
    above: ReactNode;
    below: ReactNode;
}

export default function LogTable({ editor, above, below }: LogTableProps) {
    const { form, focus, change, focusOn } = editor;
    const rows = filledRows(form.rows);
    const [strokeRow, setStrokeRow] = useState(-1);
    const choosing = rows[strokeRow];

    const scroller = useRef<ScrollView>(null);
    const table = useRef<View>(null);
    const focusedRow = useRef<View>(null);
    const [tableTop, setTableTop] = useState(0);
    const [viewHeight, setViewHeight] = useState(0);
    useEffect(() => {
        if (!table.current) return;
        focusedRow.current?.measureLayout(table.current, (_left, top, _width, height) =>
            scroller.current?.scrollTo({
                y: Math.max(0, tableTop + top - Math.max(0, viewHeight - height) * 0.6),
                animated: false,
            }),
        );
    }, [focus?.row, tableTop, viewHeight]);

    const addRow = () => {
        change(withNewRow(form));
        focusOn({ row: rows.length, field: 'reps' });
    };
    const removable = focus?.row ?? rows.length - 1;
    const removeRow = () => {
        change(withoutRow(form, removable));
        focusOn(null);
    };
    return (
        <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="always"
            onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
            contentContainerStyle={[pageContent, styles.content]}
        >
            {above}
            <View ref={table} onLayout={({ nativeEvent }) => setTableTop(nativeEvent.layout.y)}>
                <Card style={styles.card}>
                    <Row gap="none" aria-hidden>
                        {COLUMNS.map(({ heading, weight }) => (
                            <AppText
                                key={heading}
                                variant="caption"
                                ink="secondary"
                                align="center"
                                maxFontSizeMultiplier={1}
                                style={{ flex: weight }}
                            >
                                {heading}
                            </AppText>
                        ))}
                    </Row>
                    {rows.map((filled, index) => (
                        <View
                            key={index}
                            ref={focus?.row === index ? focusedRow : undefined}
                            collapsable={false}
                        >
                            <LogRowView
                                editor={editor}
                                index={index}
                                filled={filled}
                                onPickStroke={() => setStrokeRow(index)}
                            />
                        </View>
                    ))}
                    <Divider />
                    <Row wrap>
                        <Button grow compact look="link" icon="plus" label="Add lap" onPress={addRow} />
                        {rows.length > 1 && (
                            <Button
                                grow
                                compact
                                look="dangerLink"
                                icon="close"
                                label={`Remove row ${removable + 1}`}
                                onPress={removeRow}
                            />
                        )}
                    </Row>
                </Card>
            </View>
            {below}
            {choosing && (
                <Sheet title="Stroke" onClose={() => setStrokeRow(-1)}>
                    <StrokeChoices
                        stroke={choosing.stroke}
                        onChoose={(stroke) => {
                            change(withRow(form, strokeRow, { stroke }));
                            setStrokeRow(-1);
                        }}
                    />
                </Sheet>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.md, paddingTop: space.sm },
    card: { gap: space.sm, padding: 6, paddingTop: space.md },
});
