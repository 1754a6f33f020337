/** A row in a `ListGroup`, or on a card of its own: icon tile, label, then a value, a control or a chevron. */
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Ink, space } from '../../theme';
import AppText from './AppText';
import Card from './Card';
import Icon, { type IconName } from './Icon';
import IconTile from './IconTile';
import { InListGroup } from './ListGroup';
import Row from './Row';
import Stack from './Stack';
import Tap from './Tap';

interface ListRowProps {
    icon: IconName;
    ink?: Ink;
    label: string;
    detail?: string;
    value?: string;
    onPress?: () => unknown;
    children?: ReactNode;
}

export default function ListRow({ icon, ink, label, detail, value, onPress, children }: ListRowProps) {
    const content = (
        <>
            <IconTile name={icon} ink={ink} />
            <Row wrap style={styles.middle}>
                <Stack style={styles.words}>
                    <AppText variant="label">{label}</AppText>
                    {detail ? (
                        <AppText variant="caption" ink="secondary">
                            {detail}
                        </AppText>
                    ) : null}
                </Stack>
                {value ? (
                    <AppText variant="small" ink="secondary">
                        {value}
                    </AppText>
                ) : null}
                {children}
            </Row>
            {onPress && <Icon name="chevron-right" />}
        </>
    );
    if (!use(InListGroup))
        return (
            <Card onPress={onPress} style={styles.row}>
                {content}
            </Card>
        );
    return onPress ? (
        <Tap onPress={onPress} style={styles.row}>
            {content}
        </Tap>
    ) : (
        <View style={styles.row}>{content}</View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.md, alignItems: 'center', padding: space.md },
    middle: { flex: 1 },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
