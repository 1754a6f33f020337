/** Gets the app ready: its fonts, the database, the profile, and what Home shows. */
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { loadProfile, refreshAnalysis } from '../../services/database/profile';
import type { Dependencies } from '../../services/dependencies';
import { useProfileStore } from '../../stores/profileStore';
import { fonts } from '../../theme';
import { IconSet } from '../../theme/icons';
import { createCheckpoint } from '../../utils/checkpoints';
import { prefetchHome } from '../queries/useHome';

const FONTS = {
    ...IconSet.font,
    [fonts.medium]: PlusJakartaSans_500Medium,
    [fonts.semibold]: PlusJakartaSans_600SemiBold,
    [fonts.extrabold]: PlusJakartaSans_800ExtraBold,
};

async function openLog(
    dependencies: Dependencies,
    queries: QueryClient,
    onProgress: (shareDone: number) => void,
): Promise<true> {
    const profile = await dependencies.database.write(async (sql) => {
        const stored = await loadProfile(sql);
        if (stored) await refreshAnalysis(sql, stored, createCheckpoint(onProgress));
        return stored;
    });
    useProfileStore.setState({ profile });
    if (profile) await prefetchHome(queries, dependencies, profile.unit);
    return true;
}

export function useLaunch(dependencies: Dependencies) {
    const [fontsLoaded, fontError] = useFonts(FONTS);
    const [shareRescored, setShareRescored] = useState<number | null>(null);
    const { isSuccess, error, refetch } = useQuery({
        queryKey: ['launch'],
        queryFn: ({ client }) => openLog(dependencies, client, setShareRescored),
        staleTime: 'static',
    });
    useEffect(() => {
        // The system's font will do, so the app opens all the same.
        if (fontError) console.error(fontError);
    }, [fontError]);
    return {
        canShowText: fontsLoaded || fontError !== null,
        isOpen: isSuccess,
        error,
        shareRescored,
        retry: () => refetch(),
    };
}
