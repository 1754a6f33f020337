/** The figures that an insight stands on. */
import type { Insight } from '../../models/briefing';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import Inset from '../common/Inset';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import { insightLook } from './insightLook';

interface EvidenceSheetProps {
    insight: Insight;
    onClose(): void;
}

export default function EvidenceSheet({ insight, onClose }: EvidenceSheetProps) {
    const { chip, text, figures, laps } = insight;
    const { icon, ink } = insightLook(insight);
    return (
        <Sheet title={chip} onClose={onClose}>
            <Row gap="md">
                <IconTile name={icon} ink={ink} />
                <Stack grow>
                    <AppText variant="label">{text}</AppText>
                    {laps && (
                        <AppText variant="caption" ink="secondary">
                            {laps.first === laps.last
                                ? `Lap ${laps.first + 1}`
                                : `Laps ${laps.first + 1} to ${laps.last + 1}`}
                        </AppText>
                    )}
                </Stack>
            </Row>
            <Inset>
                {figures.map(({ label, value }) => (
                    <Row key={label} spread wrap>
                        <AppText variant="small" ink="secondary">
                            {label}
                        </AppText>
                        <AppText variant="strong">{value}</AppText>
                    </Row>
                ))}
            </Inset>
        </Sheet>
    );
}
