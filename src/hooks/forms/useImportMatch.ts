/** The matching of a sheet's columns, with how the sheet reads after each change. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { useId, useState } from 'react';
import { type ColumnMatch, type ColumnUse, missingFields, withColumn } from '../../models/columnMatch';
import type { FileAnswers } from '../../models/fileReading';
import type { OpenedSheet } from '../../services/import/openedFile';
import { type FileOutcome, outcomeOf } from '../../services/import/readFiles';
import { withUnits } from '../../services/import/sheet/guessUnits';
import { createCheckpoint } from '../../utils/checkpoints';
import { useDependencies } from '../app/useDependencies';
import { useProfile } from '../queries/useProfile';

export function useImportMatch(file: FileOutcome, opened: OpenedSheet) {
    const { now } = useDependencies();
    const { pool } = useProfile();
    const { table, guess } = opened.sheet;
    const [answers, setAnswers] = useState({
        ...file.answers,
        skipsBadRows: true,
        match: file.answers.match ?? guess,
    });
    const { match } = answers;
    const missing = missingFields(match);
    const { data: reading, isPlaceholderData } = useQuery({
        queryKey: [useId(), answers],
        queryFn: ({ signal }) =>
            outcomeOf(file.name, opened, answers, {
                pool,
                now: now(),
                checkpoint: createCheckpoint(noop, signal),
            }),
        enabled: missing.length === 0,
        placeholderData: keepPreviousData,
        staleTime: 'static',
        gcTime: 0,
    });
    const answer = (more: FileAnswers) => setAnswers({ ...answers, ...more });
    return {
        answers,
        match,
        missing,
        reading,
        isSound: missing.length === 0 && (isPlaceholderData || reading?.refusal === null),
        answer,
        change: (change: Partial<ColumnMatch>) => answer({ match: { ...match, ...change } }),
        setColumn: (column: number, use: ColumnUse | null) =>
            answer({ match: withUnits(table, withColumn(match, column, use), pool.unit) }),
    };
}
