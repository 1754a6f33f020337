/** Fins, paddles and pull buoy: any of them, or none. */
import { KIT_NAMES } from '../../data/kit';
import { type Kit, KITS } from '../../models/swim';
import Row from '../common/Row';
import CheckChip from './CheckChip';

interface KitChoicesProps {
    kit: readonly Kit[] | undefined;
    onChoose(kit: Kit[]): unknown;
}

export default function KitChoices({ kit = [], onChoose }: KitChoicesProps) {
    return (
        <Row wrap role="group" aria-label="Kit">
            {KITS.map((piece) => (
                <CheckChip
                    key={piece}
                    label={KIT_NAMES[piece]}
                    isChecked={kit.includes(piece)}
                    onChange={(isOn) =>
                        onChoose(KITS.filter((other) => (other === piece ? isOn : kit.includes(other))))
                    }
                />
            ))}
        </Row>
    );
}
