/** The swimmer says what a sheet's columns hold, starting from the app's guess, and sees how it then reads. */
import { useState } from 'react';
import { useImportMatch } from '../../../hooks/forms/useImportMatch';
import { useProfile } from '../../../hooks/queries/useProfile';
import type { ColumnMatch } from '../../../models/columnMatch';
import { type FileAnswers, MatchNeeded } from '../../../models/fileReading';
import type { OpenedSheet } from '../../../services/import/openedFile';
import type { FileOutcome } from '../../../services/import/readFiles';
import AppText from '../../common/AppText';
import Button from '../../common/Button';
import Pills from '../../common/Pills';
import Screen from '../../common/Screen';
import Stack from '../../common/Stack';
import DiscardSheet from '../DiscardSheet';
import ColumnList from './ColumnList';
import ReadsAs from './ReadsAs';
import SportChoices from './SportChoices';

interface MatchStepProps {
    file: FileOutcome;
    opened: OpenedSheet;
    onDone(answers: FileAnswers): unknown;
    onBack(): void;
}

export default function MatchStep({ file, opened, onDone, onBack }: MatchStepProps) {
    const { pool } = useProfile();
    const { answers, match, missing, reading, isSound, answer, change, setColumn } = useImportMatch(
        file,
        opened,
    );
    const [firstMatch] = useState(match);
    const [isLeaving, setLeaving] = useState(false);
    const { table } = opened.sheet;
    const sportColumn = match.columns.findIndex((use) => use?.field === 'sport');
    return (
        <Screen
            title="Import"
            onBack={match === firstMatch ? onBack : () => setLeaving(true)}
            footer={<Button label="Continue" disabled={!isSound} onPress={() => onDone(answers)} />}
        >
            <Stack gap="xs">
                <AppText variant="heading" role="heading" aria-level={2}>
                    What do these columns hold?
                </AppText>
                <AppText variant="small" ink="secondary">
                    {file.name}
                </AppText>
                {file.refusal instanceof MatchNeeded && (
                    <AppText variant="caption" ink="gold">
                        {`${file.refusal.message} It can still be read:`}
                    </AppText>
                )}
            </Stack>
            <Pills<ColumnMatch['rowIs']>
                name="What a row is"
                choices={['swim', 'lap']}
                chosen={match.rowIs}
                labelOf={(rowIs) => `A row is a ${rowIs}`}
                onChoose={(rowIs) => change({ rowIs })}
            />
            <ColumnList
                table={table}
                match={match}
                poolUnit={(reading?.swims[0]?.pool ?? pool).unit}
                isSearching={missing.length > 0}
                onChange={setColumn}
            />
            {sportColumn >= 0 && (
                <SportChoices
                    table={table}
                    column={sportColumn}
                    picked={match.poolSports}
                    onChange={(poolSports) => change({ poolSports })}
                />
            )}
            <ReadsAs missing={missing} reading={reading} onAnswer={answer} />
            {isLeaving && (
                <DiscardSheet
                    title="Discard this match?"
                    text="The columns that you changed will be forgotten."
                    onDiscard={onBack}
                    onClose={() => setLeaving(false)}
                />
            )}
        </Screen>
    );
}
