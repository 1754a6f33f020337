/** What would be made of a swim that is not saved yet: its doubts, and its reference pace. */
import { useMemo } from 'react';
import { measureSwim } from '../../analysis/measureSwim';
import type { ImportedSwim } from '../../models/fileReading';
import { loadHistory } from '../../services/database/summaries';
import { dateOfDay } from '../../utils/days';
import { useDay } from '../ui/useDay';
import { useProfile } from './useProfile';
import { useRead } from './useRead';

export function usePreviewFacts(swim: ImportedSwim) {
    const profile = useProfile();
    const today = useDay();
    const startAt = swim.startAt ?? dateOfDay(today).getTime();
    const {
        data: history,
        isError,
        refetch,
    } = useRead(['history', startAt], (sql) => loadHistory(sql, startAt));
    const data = useMemo(
        () => history && measureSwim({ ...swim, startAt, id: 'preview' }, history, profile),
        [swim, startAt, history, profile],
    );
    return { data, isError, refetch };
}
