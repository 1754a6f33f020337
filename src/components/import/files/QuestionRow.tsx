/** A row of a `ListGroup` that is answered where it stands. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import type { IconName } from '../../common/Icon';
import ListRow from '../../common/ListRow';

interface QuestionRowProps {
    icon: IconName;
    question: string;
    /** The answer shown is only the app's assumption. */
    isOpen: boolean;
    children: ReactNode;
}

export default function QuestionRow({ icon, question, isOpen, children }: QuestionRowProps) {
    return (
        <>
            <ListRow icon={icon} ink={isOpen ? 'gold' : 'accent'} label={question} />
            <View style={styles.answers}>{children}</View>
        </>
    );
}

const styles = StyleSheet.create({ answers: { padding: space.md, paddingTop: 0 } });
