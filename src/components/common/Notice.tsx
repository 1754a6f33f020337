/** A card that says something needs the swimmer's attention, with the controls that settle it. */
import type { ReactNode } from 'react';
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
    return (
        <Card look={ink === 'gold' ? 'gold' : 'plain'}>
            <Stack gap="xs" role={ink === 'danger' ? 'alert' : undefined}>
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
