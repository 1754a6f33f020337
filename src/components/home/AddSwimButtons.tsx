/** The two ways to bring a swim in. */
import { useRoutes } from '../../hooks/ui/useRoutes';
import Button from '../common/Button';
import Row from '../common/Row';

interface AddSwimButtonsProps {
    onLeave?: () => void;
    /** Makes logging the main action. */
    mostlyTypes?: boolean;
}

export default function AddSwimButtons({ onLeave, mostlyTypes }: AddSwimButtonsProps) {
    const routes = useRoutes();
    const leaving = (go: () => void) => () => {
        onLeave?.();
        go();
    };
    return (
        <Row wrap>
            <Button
                grow
                label="Import"
                icon="tray-arrow-down"
                look={mostlyTypes ? 'secondary' : 'primary'}
                onPress={leaving(() => routes.navigate('Import'))}
            />
            <Button
                grow
                label="Log manually"
                icon="pencil-outline"
                look={mostlyTypes ? 'primary' : 'secondary'}
                onPress={leaving(() => routes.navigate('Log', { kind: 'new' }))}
            />
        </Row>
    );
}
