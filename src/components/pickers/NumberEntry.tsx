/** One number, keyed on the pad and checked before it is handed on. */
import { useState } from 'react';
import type { Problem } from '../../models/validation';
import { DASH } from '../../utils/format';
import { type EntryKind, withKey } from '../../utils/padEntry';
import FieldNote from '../common/FieldNote';
import Figure from '../common/Figure';
import Inset from '../common/Inset';
import NumberPad from './NumberPad';

interface NumberEntryProps {
    kind: EntryKind;
    unit: string;
    hint: string;
    problemOf(value: number): Problem;
    onDone(value: number): void;
}

export default function NumberEntry({ kind, unit, hint, problemOf, onDone }: NumberEntryProps) {
    const [entry, setEntry] = useState('');
    const [problem, setProblem] = useState<Problem>(null);
    const finish = () => {
        const found = problemOf(Number(entry));
        if (found) setProblem(found);
        else onDone(Number(entry));
    };
    return (
        <>
            <Inset>
                <Figure value={entry || DASH} unit={unit} />
                <FieldNote hint={hint} problem={problem} />
            </Inset>
            <NumberPad
                kind={kind}
                enterLabel="Done"
                onEnter={finish}
                onKey={(key) => {
                    setProblem(null);
                    setEntry((before) => withKey(before, key, kind));
                }}
            />
        </>
    );
}
