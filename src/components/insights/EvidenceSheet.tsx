/** The times and figures that an insight stands on, and why it matters. */
import type { WordedInsight } from '../../models/briefing';
import AppText from '../common/AppText';
import Divider from '../common/Divider';
import IconTile from '../common/IconTile';
import Inset from '../common/Inset';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import { insightLook } from './insightLook';
import TimeBars from './TimeBars';

interface EvidenceSheetProps {
    insight: WordedInsight;
    onClose(): void;
}

export default function EvidenceSheet({ insight, onClose }: EvidenceSheetProps) {
    const { chip, text, figures, chart, meaning, laps } = insight;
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
                {figures.map(({ label, value }, index) => (
                    <Row key={index} spread wrap>
                        <AppText variant="small" ink="secondary">
                            {label}
                        </AppText>
                        <AppText variant="strong">{value}</AppText>
                    </Row>
                ))}
                {chart && <Divider />}
                {chart && <TimeBars {...chart} />}
            </Inset>
            {meaning && (
                <AppText variant="small" ink="secondary">
                    {meaning}
                </AppText>
            )}
        </Sheet>
    );
}
