import type { PropsWithChildren } from 'react';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import type { SheetAction } from '@/components/sheets/ActionSheet';
import { MenuButton } from '@/components/sheets/MenuButton';
import { LoadingState } from '@/components/status/LoadingState';
import { t } from '@/i18n';
import { selectIsMusicLoading } from '@/store/browseIndex/selectors';
import { useAppSelector } from '@/store/hooks';

/** The page of a playlist without tracks. `children` is its empty state, shown once the music has loaded. */
export function EmptyPlaylistPage({
    name,
    actions,
    children,
}: PropsWithChildren<{ name: string; actions?: SheetAction[] }>) {
    const isLoading = useAppSelector(selectIsMusicLoading);
    return (
        <Screen>
            <NavigationBar title={name} right={actions && <MenuButton title={name} actions={actions} />} />
            {isLoading ? <LoadingState message={t('browse.indexing')} /> : children}
        </Screen>
    );
}
