/** The filters over the list of workouts. One that would find nothing in this log isn't offered. */
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KIND_NAMES } from '../../analysis/session/notation';
import { useFilterChoices } from '../../hooks/queries/useWorkoutList';
import type { WorkoutFilter } from '../../models/views';
import { space } from '../../theme';
import { formatCount } from '../../utils/format';
import { capitalised } from '../../utils/words';
import Chip from '../common/Chip';
import Row from '../common/Row';
import ChoiceSheet from '../history/ChoiceSheet';

interface FilterProps {
    filter: WorkoutFilter;
    onChange(filter: WorkoutFilter): void;
}

interface ListedFilterProps<Name extends 'kind' | 'pool'> extends FilterProps {
    name: Name;
    labelOf(value: NonNullable<WorkoutFilter[Name]>): string;
}

function FilterSheet<Name extends 'kind' | 'pool'>(props: ListedFilterProps<Name> & { onClose(): void }) {
    const { name, filter, labelOf, onChange, onClose } = props;
    const { data = [], isPending } = useFilterChoices(name);
    if (isPending) return null;
    const swimsOf = new Map<WorkoutFilter[Name], string>(
        data.map(({ value, swims }) => [value, formatCount(swims, 'swim')]),
    );
    return (
        <ChoiceSheet<WorkoutFilter[Name] | undefined>
            name={capitalised(name)}
            choices={[undefined, ...swimsOf.keys()]}
            chosen={filter[name]}
            labelOf={(value) => (value ? labelOf(value) : `Any ${name}`)}
            detailOf={(value) => value && swimsOf.get(value)}
            onChoose={(value) => onChange({ ...filter, [name]: value })}
            onClose={onClose}
        />
    );
}

function ListedFilter<Name extends 'kind' | 'pool'>(props: ListedFilterProps<Name>) {
    const [isOpen, setOpen] = useState(false);
    const { name, filter, labelOf } = props;
    const value = filter[name];
    const words = value ? { name: capitalised(name), label: labelOf(value) } : { label: capitalised(name) };
    return (
        <>
            <Chip {...words} opens selected={Boolean(value)} onPress={() => setOpen(true)} />
            {isOpen && <FilterSheet {...props} onClose={() => setOpen(false)} />}
        </>
    );
}

interface FilterChipsProps extends FilterProps {
    useful: readonly (keyof WorkoutFilter)[];
    /** Another chip, which goes first. */
    children?: ReactNode;
}

export default function FilterChips({ useful, children, ...props }: FilterChipsProps) {
    const { filter, onChange } = props;
    const isOffered = (name: keyof WorkoutFilter) => useful.includes(name) || Boolean(filter[name]);
    const toggle = (name: 'records' | 'doubts', label: string) =>
        isOffered(name) && (
            <Chip
                label={label}
                selected={Boolean(filter[name])}
                onPress={() => onChange({ ...filter, [name]: !filter[name] })}
            />
        );
    if (!children && !(['records', 'doubts', 'kind', 'pool'] as const).some(isOffered)) return null;
    return (
        <Row wrap style={styles.chips}>
            {children}
            {toggle('records', 'Records')}
            {toggle('doubts', 'To check')}
            {isOffered('kind') && (
                <ListedFilter {...props} name="kind" labelOf={(kind) => KIND_NAMES[kind]} />
            )}
            {isOffered('pool') && <ListedFilter {...props} name="pool" labelOf={(pool) => `${pool} pool`} />}
        </Row>
    );
}

const styles = StyleSheet.create({ chips: { rowGap: space.md } });
