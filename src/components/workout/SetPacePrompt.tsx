/** Stands where zones would be, while there is no reference pace. A pace on offer goes inside it. */
import type { ReactNode } from 'react';
import { useRoutes } from '../../hooks/ui/useRoutes';
import AppText from '../common/AppText';
import Button from '../common/Button';
import HelpLabel from '../common/HelpLabel';
import Stack from '../common/Stack';

export default function SetPacePrompt({ children }: { children?: ReactNode }) {
    const routes = useRoutes();
    return (
        <Stack gap="sm">
            <HelpLabel term="zones" variant="label" ink="text">
                Zones need a reference pace
            </HelpLabel>
            <AppText variant="small" ink="secondary">
                Set one yourself, or let it come from your next timed lap of 200 or more.
            </AppText>
            {children}
            <Button
                compact
                look={children ? 'link' : 'secondary'}
                label="Set a reference pace"
                onPress={() => routes.navigate('ReferencePace', { toType: true })}
            />
        </Stack>
    );
}
