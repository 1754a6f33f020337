/** Metres or yards. */
import { UNIT_NAMES } from '../../data/labels';
import { type Unit, UNITS } from '../../models/swim';
import Pills from '../common/Pills';

export default function UnitPills({ unit, onChoose }: { unit: Unit; onChoose(unit: Unit): unknown }) {
    return (
        <Pills
            name="Unit"
            choices={UNITS}
            chosen={unit}
            labelOf={(choice) => UNIT_NAMES[choice]}
            onChoose={onChoose}
        />
    );
}
