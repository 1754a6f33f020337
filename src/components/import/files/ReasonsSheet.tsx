/** Rows or files that were not read, each with its reason. A long list comes a page at a time. */
import { useState } from 'react';
import { formatNumber } from '../../../utils/format';
import AppText from '../../common/AppText';
import Button from '../../common/Button';
import Inset from '../../common/Inset';
import Sheet from '../../common/Sheet';
import Stack from '../../common/Stack';

export interface Reason {
    name: string;
    reason: string;
    /** What it holds. */
    text?: string;
}

interface ReasonsSheetProps {
    title: string;
    reasons: readonly Reason[];
    onClose(): void;
}

const A_PAGE = 30;

export default function ReasonsSheet({ title, reasons, onClose }: ReasonsSheetProps) {
    const [shown, setShown] = useState(A_PAGE);
    const more = Math.min(A_PAGE, reasons.length - shown);
    return (
        <Sheet title={title} onClose={onClose}>
            <Stack gap="sm">
                {reasons.slice(0, shown).map(({ name, reason, text }, index) => (
                    <Inset key={index}>
                        <Stack>
                            <AppText variant="label">{name}</AppText>
                            <AppText variant="small">{reason}</AppText>
                            {text ? (
                                <AppText variant="caption" ink="secondary" numberOfLines={1}>
                                    {text}
                                </AppText>
                            ) : null}
                        </Stack>
                    </Inset>
                ))}
            </Stack>
            {more > 0 && (
                <Button
                    compact
                    look="link"
                    label={`Show ${formatNumber(more)} more`}
                    onPress={() => setShown(shown + A_PAGE)}
                />
            )}
        </Sheet>
    );
}
