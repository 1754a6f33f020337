/** Which of a sheet's kinds of activity are pool swims. */
import { uniq, xor } from 'es-toolkit/array';
import { useMemo } from 'react';
import type { Table } from '../../../services/import/csv/table';
import { samplesOf } from '../../../services/import/sheet/columnContents';
import { isPoolSport } from '../../../services/import/sheet/sports';
import Card from '../../common/Card';
import Heading from '../../common/Heading';
import Row from '../../common/Row';
import CheckChip from '../../pickers/CheckChip';

interface SportChoicesProps {
    table: Table;
    column: number;
    /** Until the swimmer picks, those whose names say so. */
    picked: string[] | undefined;
    onChange(picked: string[]): void;
}

const MOST_SPORTS = 40;

export default function SportChoices({ table, column, picked, onChange }: SportChoicesProps) {
    const sports = useMemo(() => uniq(samplesOf(table.rows, column, Infinity)), [table, column]);
    const chosen = picked ?? sports.filter(isPoolSport);
    return (
        <Card>
            <Heading title="Which are pool swims?" />
            <Row wrap gap="md">
                {sports.slice(0, MOST_SPORTS).map((sport) => (
                    <CheckChip
                        key={sport}
                        label={sport}
                        isChecked={chosen.includes(sport)}
                        onChange={() => onChange(xor(chosen, [sport]))}
                    />
                ))}
            </Row>
        </Card>
    );
}
