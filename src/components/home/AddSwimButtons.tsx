/** The two ways to bring a swim in. */
import { useRoutes } from '../../hooks/ui/useRoutes';
import Button from '../common/Button';
import Row from '../common/Row';

export default function AddSwimButtons({ onLeave }: { onLeave?: () => void }) {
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
                onPress={leaving(() => routes.navigate('Import'))}
            />
            <Button
                grow
                label="Log manually"
                icon="pencil-outline"
                look="secondary"
                onPress={leaving(() => routes.navigate('Log', { kind: 'new' }))}
            />
        </Row>
    );
}
