/** Asks what one column holds, and then in which unit. */
import { useState } from 'react';
import { themedStyles } from '../../../hooks/ui/useTheme';
import { type ColumnUse, type Field, FIELD_UNITS, type FieldUnit } from '../../../models/columnMatch';
import { radius, space } from '../../../theme';
import AppText from '../../common/AppText';
import Button from '../../common/Button';
import Pills from '../../common/Pills';
import Row from '../../common/Row';
import Section from '../../common/Section';
import Sheet from '../../common/Sheet';
import Stack from '../../common/Stack';
import Tap from '../../common/Tap';
import { FIELD_GROUPS, FIELD_NAMES, LEAVE_OUT, UNIT_NAMES } from './fieldWords';

interface ColumnSheetProps {
    heading: string;
    samples: string;
    use: ColumnUse | null;
    onChange(use: ColumnUse | null): void;
    onClose(): void;
}

/** Offered only where the app finds them. */
const UNMISTAKABLE: readonly FieldUnit[] = ['days', 'ms'];

export default function ColumnSheet({ heading, samples, use, onChange, onClose }: ColumnSheetProps) {
    const styles = useStyles();
    const [firstUnit] = useState(use?.unit);
    const choose = (field: Field | null) => {
        if (field !== use?.field) onChange(field && { field });
        if (!field || FIELD_UNITS[field].length === 0) onClose();
    };
    return (
        <Sheet title={heading} onClose={onClose}>
            <AppText variant="small" ink="secondary" numberOfLines={2}>
                {samples}
            </AppText>
            <Stack gap="xs">
                {Object.entries(FIELD_GROUPS).map(([title, fields]) => (
                    <Section key={title} title={title}>
                        <Row wrap gap="xs" role="radiogroup" aria-label={title}>
                            {fields.map((field) => {
                                const isChosen = field === use?.field;
                                return (
                                    <Tap
                                        key={field}
                                        role="radio"
                                        aria-checked={isChosen}
                                        onPress={() => choose(field)}
                                        style={[
                                            styles.field,
                                            fields.length > 4 && styles.third,
                                            isChosen && styles.chosen,
                                        ]}
                                    >
                                        <AppText
                                            variant="label"
                                            align="center"
                                            ink={isChosen ? 'onAccent' : 'text'}
                                        >
                                            {FIELD_NAMES[field]}
                                        </AppText>
                                    </Tap>
                                );
                            })}
                        </Row>
                        {use && fields.includes(use.field) && FIELD_UNITS[use.field].length > 0 && (
                            <Pills<FieldUnit>
                                name={`${FIELD_NAMES[use.field]} is written in`}
                                choices={FIELD_UNITS[use.field].filter(
                                    (unit) =>
                                        unit === firstUnit ||
                                        unit === use.unit ||
                                        !UNMISTAKABLE.includes(unit),
                                )}
                                chosen={use.unit ?? null}
                                labelOf={(unit) =>
                                    unit === 'pool' && use.field === 'pool' ? 'Ask me' : UNIT_NAMES[unit]
                                }
                                onChoose={(unit) => onChange({ ...use, unit })}
                            />
                        )}
                    </Section>
                ))}
            </Stack>
            <Row wrap>
                <Button grow look="secondary" label={LEAVE_OUT} onPress={() => choose(null)} />
                <Button grow label="Done" onPress={onClose} />
            </Row>
        </Sheet>
    );
}

const useStyles = themedStyles((colors) => ({
    field: {
        flexGrow: 1,
        paddingHorizontal: space.xs,
        borderRadius: radius.tile,
        backgroundColor: colors.page,
    },
    third: { minWidth: '32%' },
    chosen: { backgroundColor: colors.accent },
}));
