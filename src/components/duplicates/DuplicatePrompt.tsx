/** Says which swim this one seems to repeat, and asks: Skip, Keep both or Replace. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SOURCE_NAMES } from '../../data/labels';
import { useDay } from '../../hooks/ui/useDay';
import {
    type Duplicate,
    DUPLICATE_CHOICES,
    type DuplicateChoice,
    type SwimIdentity,
} from '../../models/duplicate';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Inset from '../common/Inset';
import Notice from '../common/Notice';
import Row from '../common/Row';
import Stack from '../common/Stack';
import DuplicateChoices from './DuplicateChoices';
import { CHOICE_LABELS, originLine, reasonWords, swimLine, WHAT_REPLACE_KEEPS } from './duplicateWords';

interface DuplicatePromptProps {
    duplicate: Duplicate;
    /** With this, the choice is shown and can be changed. Without it, each button acts at once. */
    chosen?: DuplicateChoice;
    onChoose(choice: DuplicateChoice): unknown;
    /** The new swim, where the screen doesn't show it. */
    swim?: SwimIdentity;
    children?: ReactNode;
}

function NamedSwim({ swim, caption }: { swim: SwimIdentity; caption: string }) {
    return (
        <Stack>
            <AppText variant="caption" ink="secondary">
                {caption}
            </AppText>
            <AppText variant="label">{swimLine(swim, useDay())}</AppText>
        </Stack>
    );
}

export default function DuplicatePrompt({
    duplicate,
    chosen,
    onChoose,
    swim,
    children,
}: DuplicatePromptProps) {
    const text = `${reasonWords(duplicate)} ${WHAT_REPLACE_KEEPS}`;
    return (
        <Notice icon="content-copy" title="Possible duplicate" text={text}>
            <Inset>
                {swim && <NamedSwim swim={swim} caption={`New, from ${SOURCE_NAMES[swim.source]}`} />}
                <NamedSwim swim={duplicate.other} caption={originLine(duplicate.other)} />
            </Inset>
            {chosen ? (
                <DuplicateChoices chosen={chosen} onChoose={onChoose} />
            ) : (
                <Row wrap>
                    {DUPLICATE_CHOICES.map((choice) => (
                        <View key={choice} style={styles.choice}>
                            <Button
                                compact
                                look={choice === 'skip' ? 'gold' : 'secondary'}
                                label={CHOICE_LABELS[choice]}
                                onPress={() => onChoose(choice)}
                            />
                        </View>
                    ))}
                </Row>
            )}
            {children}
        </Notice>
    );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
