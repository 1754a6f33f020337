/** A view that a sheet can cover. Screen readers and the keyboard then pass it over. */
import { Platform, View, type ViewProps } from 'react-native';

export default function Covered({ isCovered, ...props }: ViewProps & { isCovered: boolean }) {
    return (
        <View
            {...props}
            collapsable={false}
            aria-hidden={isCovered}
            {...(Platform.OS === 'web' && { inert: isCovered })}
        />
    );
}
