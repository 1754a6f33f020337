/** The open glossary entry: its definition, formula and tip. */
import { GLOSSARY } from '../../data/glossary';
import { showTerm, useGlossaryStore } from '../../stores/glossaryStore';
import AppText from '../common/AppText';
import Heading from '../common/Heading';
import Inset from '../common/Inset';
import Sheet from '../common/Sheet';

export default function TermSheet() {
    const { openTerm } = useGlossaryStore();
    if (!openTerm) return null;
    const { title, body, formula, tip } = GLOSSARY[openTerm];
    return (
        <Sheet title={title} onClose={() => showTerm(null)}>
            <AppText ink="secondary">{body}</AppText>
            {formula !== null && (
                <Inset>
                    <Heading title="Formula" ink="secondary" />
                    <AppText variant="label">{formula}</AppText>
                </Inset>
            )}
            <Inset tinted>
                <Heading title="Tip" />
                <AppText variant="small">{tip}</AppText>
            </Inset>
        </Sheet>
    );
}
