/** The head of a many-swim preview: what is new, duplicate and refused, and what the files leave open. */
import { useState } from 'react';
import { inPool } from '../../analysis/corrections/amend';
import type { Importer } from '../../hooks/forms/useImport';
import type { FileOutcome } from '../../services/import/readFiles';
import { formatCount, formatNumber, formatPool } from '../../utils/format';
import Heading from '../common/Heading';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import Pills from '../common/Pills';
import Row from '../common/Row';
import Stack from '../common/Stack';
import StatTile from '../common/StatTile';
import PoolSheet from '../pickers/PoolSheet';
import FileQuestions from './FileQuestions';

interface BatchSummaryProps {
    importer: Importer;
    keepsDuplicates: boolean;
    onKeepDuplicates(keeps: boolean): void;
}

const assumedPoolOf = (outcome: FileOutcome | null) => outcome?.swims.find((swim) => swim.poolAssumed)?.pool;

export default function BatchSummary({ importer, keepsDuplicates, onKeepDuplicates }: BatchSummaryProps) {
    const { outcomes, swims, duplicates, changeSwims } = importer;
    const [asked, setAsked] = useState<FileOutcome | null>(null);
    const askedPool = assumedPoolOf(asked);
    return (
        <Stack gap="md">
            <Row wrap>
                <StatTile label="New" value={formatNumber(swims.length - duplicates.size)} />
                <StatTile label="Duplicate" value={formatNumber(duplicates.size)} />
                <StatTile
                    label="Refused"
                    value={formatNumber(outcomes.filter(({ refusal }) => refusal !== null).length)}
                />
            </Row>
            {duplicates.size > 0 && (
                <Notice
                    icon="content-copy"
                    title={duplicates.size > 1 ? 'Possible duplicates' : 'Possible duplicate'}
                    text={`${formatCount(duplicates.size, 'swim is', 'swims are')} in your log already, or picked twice.`}
                >
                    <Pills
                        name="Duplicates"
                        choices={[false, true]}
                        chosen={keepsDuplicates}
                        labelOf={(keeps) => (keeps ? 'Keep both' : 'Skip')}
                        onChoose={onKeepDuplicates}
                    />
                </Notice>
            )}
            {outcomes.map((outcome, index) => (
                <FileQuestions key={index} outcome={outcome} importer={importer} />
            ))}
            {outcomes.map((outcome, index) => {
                const pool = assumedPoolOf(outcome);
                return (
                    pool && (
                        <ListRow
                            key={index}
                            icon="pool"
                            ink="gold"
                            label={`Was it a ${formatPool(pool)} pool?`}
                            detail={`${outcome.file.name} doesn’t say.`}
                            onPress={() => setAsked(outcome)}
                        />
                    )
                );
            })}
            {swims.length > 0 && <Heading title="Swims" ink="secondary" />}
            {asked && askedPool && (
                <PoolSheet
                    pool={askedPool}
                    onChoose={(pool) =>
                        changeSwims(
                            asked,
                            asked.swims.map((swim) =>
                                swim.poolAssumed ? { ...inPool(swim, pool), poolAssumed: false } : swim,
                            ),
                        )
                    }
                    onClose={() => setAsked(null)}
                />
            )}
        </Stack>
    );
}
