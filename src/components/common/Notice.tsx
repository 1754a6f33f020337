/** A card that says something needs the swimmer's attention, with the controls that settle it. */
import { type ReactNode, useEffect } from 'react';
import { announce } from '../../services/device/announce';
import type { Ink } from '../../theme';
import AppText from './AppText';
import Card from './Card';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import Stack from './Stack';

interface NoticeProps {
    icon: IconName;
    ink?: Ink;
    title: string;
    text?: string;
    children?: ReactNode;
}

export default function Notice({ icon, ink = 'gold', title, text, children }: NoticeProps) {
    const alert = ink === 'danger' ? `${title} ${text ?? ''}` : null;
    useEffect(() => announce(alert), [alert]);
    return (
        <Card look={ink === 'gold' ? 'gold' : 'plain'}>
            <Stack
                gap="xs"
                collapsable={false}
                role={alert ? 'alert' : undefined}
                aria-live={alert ? 'polite' : undefined}
            >
                <Row>
                    <Icon name={icon} ink={ink} />
                    <AppText variant="strong">{title}</AppText>
                </Row>
                {text ? (
                    <AppText variant="small" ink="secondary">
                        {text}
                    </AppText>
                ) : null}
            </Stack>
            {children}
        </Card>
    );
}
