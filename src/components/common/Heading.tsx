/** The small capital heading of a card or a section, with anything that goes at its right. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TermKey } from '../../data/glossary';
import type { Ink } from '../../theme';
import HelpLabel from './HelpLabel';
import Row from './Row';

interface HeadingProps {
    title: string;
    term?: TermKey;
    ink?: Ink;
    children?: ReactNode;
}

export default function Heading({ title, term, ink = 'accent', children }: HeadingProps) {
    return (
        <Row spread wrap style={styles.heading}>
            <HelpLabel term={term} variant="overline" ink={ink} role="heading" aria-level={2}>
                {title}
            </HelpLabel>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({ heading: { zIndex: 1 } });
