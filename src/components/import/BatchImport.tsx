/** Importing many swims: one preview, in which each swim opens to be checked, and one Save. */
import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { identityOf } from '../../analysis/duplicates/identity';
import { useDay } from '../../hooks/ui/useDay';
import { type BatchSwim, isWaiting } from '../../services/import/batch';
import { formatCount } from '../../utils/format';
import Button from '../common/Button';
import { pageContent } from '../common/Page';
import Screen from '../common/Screen';
import Sheet from '../common/Sheet';
import DuplicatePrompt from '../duplicates/DuplicatePrompt';
import BatchRow from './BatchRow';
import BatchSummary from './BatchSummary';
import type { ImportStep } from './importStep';
import OpenedSwim from './OpenedSwim';
import PrivateNote from './PrivateNote';

const startOf = ({ swim }: BatchSwim) => swim.startAt ?? Number.MAX_VALUE;

export default function BatchImport({ onBack, ...step }: ImportStep & { onBack(): void }) {
    const { importer } = step;
    const { batch, kept, doubts } = importer;
    const today = useDay();
    const list = useRef<FlatList<BatchSwim>>(null);
    const [shown, setShown] = useState<{ key: string; as: 'swim' | 'duplicate' } | null>(null);
    const close = () => setShown(null);
    const entries = useMemo(() => [...batch.swims].sort((a, b) => startOf(b) - startOf(a)), [batch.swims]);
    const entry = shown && entries.find(({ key }) => key === shown.key);
    const opened = shown?.as === 'swim' ? entry : null;

    const waiting = batch.outcomes.filter(isWaiting).length;
    const undated = kept.filter(({ swim }) => swim.startAt === null);
    const firstUndated = undated[0] && entries.find(({ swim }) => swim === undated[0]?.swim);
    const footer =
        waiting > 0 ? (
            <Button
                look="gold"
                label={`${formatCount(waiting, 'file needs', 'files need')} an answer`}
                onPress={() => list.current?.scrollToOffset({ offset: 0 })}
            />
        ) : firstUndated ? (
            <Button
                look="gold"
                label={`${formatCount(undated.length, 'swim needs', 'swims need')} a date`}
                onPress={() => setShown({ key: firstUndated.key, as: 'swim' })}
            />
        ) : kept.length > 0 ? (
            <Button label={`Save ${formatCount(kept.length, 'workout')}`} onPress={() => importer.save()} />
        ) : (
            <Button label="Choose other files" look="secondary" onPress={importer.pick} />
        );

    // The list stays under an opened swim, so that it keeps its place. Back then belongs to the swim alone.
    return (
        <View style={styles.fill}>
            <View style={styles.fill} aria-hidden={Boolean(opened)}>
                <Screen title="Import" ownScrolling onBack={opened ? undefined : onBack} footer={footer}>
                    <FlatList
                        ref={list}
                        data={entries}
                        windowSize={5}
                        keyboardShouldPersistTaps="always"
                        contentContainerStyle={[pageContent, styles.list]}
                        ListHeaderComponent={<BatchSummary {...step} />}
                        ListFooterComponent={entries.length > 0 ? PrivateNote : null}
                        renderItem={({ item, index }) => (
                            <BatchRow
                                entry={item}
                                hasDoubts={Boolean(doubts.get(item.swim)?.length)}
                                isFirst={index === 0}
                                isLast={index === entries.length - 1}
                                today={today}
                                onOpen={() => setShown({ key: item.key, as: 'swim' })}
                                onAskDuplicate={() => setShown({ key: item.key, as: 'duplicate' })}
                            />
                        )}
                    />
                </Screen>
            </View>
            {opened && (
                <View style={StyleSheet.absoluteFill}>
                    <OpenedSwim importer={importer} entry={opened} onClose={close} />
                </View>
            )}
            {shown?.as === 'duplicate' && entry?.duplicate && (
                <Sheet title="Keep this swim?" onClose={close}>
                    <DuplicatePrompt
                        duplicate={entry.duplicate}
                        swim={identityOf(entry.swim)}
                        chosen={entry.choice ?? 'skip'}
                        onChoose={(choice) => {
                            close();
                            importer.choose([entry], choice);
                        }}
                    />
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, list: { gap: 0 } });
