/** The head of a many-swim preview: what the files came to, and what they leave open. */
import { useMemo } from 'react';
import { useProfile } from '../../hooks/queries/useProfile';
import { useDay } from '../../hooks/ui/useDay';
import { type Batch, groupsOf, isWaiting, wantedOf } from '../../services/import/batch';
import { type Day, dayOfSwim, formatDate } from '../../utils/days';
import { formatCount } from '../../utils/format';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Heading from '../common/Heading';
import ListGroup from '../common/ListGroup';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import DuplicateChoices from '../duplicates/DuplicateChoices';
import { WHAT_REPLACE_KEEPS } from '../duplicates/duplicateWords';
import { poolRows, readingRows } from './files/fileRows';
import RefusedFiles from './files/RefusedFiles';
import StoppedFile from './files/StoppedFile';
import type { ImportStep } from './importStep';
import { nameOfGroup, passedOverLine, swimsLine } from './importWords';

/** "14 Mar 2024 to 8 Jan · 3 of 4 files". */
function originLine({ swims, outcomes }: Batch, today: Day): string {
    const days = swims.flatMap(({ swim: { startAt, utcOffsetMin } }) =>
        startAt === null ? [] : dayOfSwim({ startAt, utcOffsetMin }),
    );
    days.sort((a, b) => a - b);
    const ends = new Set([...days.slice(0, 1), ...days.slice(-1)].map((day) => formatDate(day, today)));
    const read = outcomes.filter(({ refusal }) => !refusal).length;
    const files = `${read < outcomes.length ? `${read} of ` : ''}${formatCount(outcomes.length, 'file')}`;
    return [[...ends].join(' to '), outcomes.length > 1 && files].filter(Boolean).join(' · ');
}

function Duplicates({ importer }: Pick<ImportStep, 'importer'>) {
    const duplicates = wantedOf(importer.batch).filter(({ duplicate }) => duplicate);
    if (duplicates.length === 0) return null;
    const inLog = duplicates.filter(({ duplicate }) => duplicate?.workoutId);
    const copies = duplicates.length - inLog.length;
    const [shared = null, ...others] = new Set(inLog.map(({ choice = 'skip' }) => choice));
    const sentences = [
        inLog.length > 0 &&
            `${formatCount(inLog.length, 'swim seems', 'swims seem')} to be in your log already. ${WHAT_REPLACE_KEEPS}`,
        copies > 0 &&
            `${formatCount(copies, 'swim is', 'swims are')} here twice, and the better copy is kept.`,
    ];
    return (
        <Notice
            icon="content-copy"
            title={duplicates.length > 1 ? 'Possible duplicates' : 'Possible duplicate'}
            text={sentences.filter(Boolean).join(' ')}
        >
            {inLog.length > 0 && (
                <DuplicateChoices
                    chosen={others.length > 0 ? null : shared}
                    onChoose={(choice) => importer.choose(inLog, choice)}
                />
            )}
        </Notice>
    );
}

export default function BatchSummary(step: ImportStep) {
    const { importer } = step;
    const { batch } = importer;
    const { unit } = useProfile();
    const today = useDay();
    const [title, origin] = useMemo(() => {
        const swims = wantedOf(batch)
            .filter(({ duplicate }) => duplicate?.keptIndex === undefined)
            .map(({ swim }) => swim);
        return [swims.length > 0 ? swimsLine(swims, unit) : 'No swims yet', originLine(batch, today)];
    }, [batch, unit, today]);
    const passedOver = passedOverLine(batch);
    const refused = batch.outcomes.filter((file) => file.refusal && !isWaiting(file));
    return (
        <Stack gap="md">
            <Card look="hero">
                <Stack gap="xs">
                    <AppText variant="title" role="heading" aria-level={2}>
                        {title}
                    </AppText>
                    <AppText variant="small" ink="secondary">
                        {origin}
                    </AppText>
                    {passedOver && (
                        <AppText variant="small" ink="secondary">
                            {passedOver}
                        </AppText>
                    )}
                </Stack>
            </Card>
            {groupsOf(batch.outcomes.filter(isWaiting)).map((files, index) => (
                <StoppedFile key={index} {...step} files={files}>
                    <Button
                        compact
                        look="dangerLink"
                        label={files.length > 1 ? 'Leave these files out' : 'Leave this file out'}
                        onPress={() => importer.leaveFilesOut(files)}
                    />
                </StoppedFile>
            ))}
            {refused.length > 0 && <RefusedFiles files={refused} />}
            <Duplicates importer={importer} />
            {groupsOf(batch.outcomes.filter(({ refusal }) => !refusal)).map((files, index) => {
                const aboutReading = readingRows(step, files);
                const rows = [...poolRows(step, files), ...aboutReading];
                const [asked, ...alsoAsked] = files.filter(({ open }) => open.pool ?? open.unitless?.length);
                return (
                    rows.length > 0 && (
                        <Stack key={index} gap="sm">
                            <AppText variant="label" ink="secondary" role="heading" aria-level={2}>
                                {nameOfGroup(
                                    asked && aboutReading.length === 0 ? [asked, ...alsoAsked] : files,
                                )}
                            </AppText>
                            <ListGroup>{rows}</ListGroup>
                        </Stack>
                    )
                );
            })}
            {batch.swims.length > 0 && <Heading title="Swims" ink="secondary" />}
        </Stack>
    );
}
