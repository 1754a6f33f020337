/** Importing many swims: one preview, in which each swim opens to be checked, and one Save. */
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Importer } from '../../hooks/forms/useImport';
import { useToday } from '../../hooks/ui/useToday';
import type { ImportedSwim } from '../../models/fileReading';
import { formatCount } from '../../utils/format';
import Button from '../common/Button';
import { pageContent } from '../common/Page';
import Screen from '../common/Screen';
import BatchRow from './BatchRow';
import BatchSummary from './BatchSummary';
import PrivateNote from './PrivateNote';
import SwimPreview from './SwimPreview';

export default function BatchImport({ importer }: { importer: Importer }) {
    const { outcomes, duplicates } = importer;
    const today = useToday();
    const [keepsDuplicates, setKeepsDuplicates] = useState(false);
    const [openKey, setOpenKey] = useState<string | null>(null);
    const entries = useMemo(
        () =>
            outcomes
                .flatMap((outcome, file) =>
                    outcome.swims.map((swim, index) => ({ key: `${file} ${index}`, outcome, swim })),
                )
                .sort((a, b) => (b.swim.startAt ?? Number.MAX_VALUE) - (a.swim.startAt ?? Number.MAX_VALUE)),
        [outcomes],
    );

    const open = entries.find(({ key }) => key === openKey);
    const previewOf = ({ outcome, swim }: (typeof entries)[number]) => {
        const close = () => setOpenKey(null);
        const replaceWith = (...swims: ImportedSwim[]) =>
            importer.changeSwims(
                outcome,
                outcome.swims.flatMap((other) => (other === swim ? swims : other)),
            );
        const leaveOut = () => {
            close();
            return replaceWith();
        };
        return (
            <SwimPreview
                swim={swim}
                fileName={outcome.file.name}
                questions={
                    <Button compact look="dangerLink" label="Leave this swim out" onPress={leaveOut} />
                }
                footer={<Button label="Done" onPress={close} />}
                onChange={replaceWith}
                onBack={close}
            />
        );
    };

    const wanted = entries.filter(({ swim }) => keepsDuplicates || !duplicates.has(swim));
    const undated = wanted.filter(({ swim }) => swim.startAt === null);
    const footer =
        undated.length > 0 ? (
            <Button
                look="gold"
                label={`${formatCount(undated.length, 'swim needs', 'swims need')} a date`}
                onPress={() => setOpenKey(undated[0]?.key ?? null)}
            />
        ) : wanted.length > 0 ? (
            <Button
                label={`Save ${formatCount(wanted.length, 'workout')}`}
                onPress={() => importer.save(keepsDuplicates)}
            />
        ) : (
            <Button label="Choose other files" look="secondary" onPress={importer.pick} />
        );
    const list = (
        <Screen title="Import" ownScrolling onBack={open ? undefined : importer.clear} footer={footer}>
            <FlatList
                data={entries}
                windowSize={5}
                keyboardShouldPersistTaps="always"
                contentContainerStyle={pageContent}
                ListHeaderComponent={
                    <BatchSummary
                        importer={importer}
                        keepsDuplicates={keepsDuplicates}
                        onKeepDuplicates={setKeepsDuplicates}
                    />
                }
                ListFooterComponent={PrivateNote}
                renderItem={({ item: { key, swim, outcome } }) => (
                    <BatchRow
                        swim={swim}
                        fileName={outcome.file.name}
                        isDuplicate={duplicates.has(swim)}
                        today={today}
                        onPress={() => setOpenKey(key)}
                    />
                )}
            />
        </Screen>
    );
    // The list stays under an opened swim, so that it keeps its place. Back then belongs to the swim alone.
    return (
        <View style={styles.fill}>
            <View style={styles.fill} aria-hidden={open !== undefined}>
                {list}
            </View>
            {open && <View style={StyleSheet.absoluteFill}>{previewOf(open)}</View>}
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
