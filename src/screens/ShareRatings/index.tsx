import { useCallback, useState } from 'react';
import { useAsyncResult } from '@/components/hooks/useAsyncResult';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { useOpenSheet } from '@/components/sheets/SheetProvider';
import { LoadingState } from '@/components/status/LoadingState';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsLibrarySettled } from '@/store/library/selectors';
import { selectDefaultLabel } from '@/store/outgoingShare/selectors';
import type { ShareScope } from '@/store/outgoingShare/shareDraft';
import { prepareShare } from '@/store/outgoingShare/thunks';
import type { RootScreenProps } from '../routes';
import { DraftPreview } from './components/DraftPreview';
import { NothingToShare } from './components/NothingToShare';
import { ScopeSheet } from './components/ScopeSheet';
import { ShareOptions } from './components/ShareOptions';

function ShareEditor({ initialScope }: { initialScope: ShareScope }) {
    const dispatch = useAppDispatch();
    const openSheet = useOpenSheet();
    const [scope, setScope] = useState(initialScope);
    const [editedLabel, setEditedLabel] = useState<string>();
    const label = useAppSelector((state) => editedLabel ?? selectDefaultLabel(state, scope));
    const { result: draft, isPending } = useAsyncResult(
        useCallback(() => dispatch(prepareShare(scope, label)), [dispatch, scope, label]),
    );

    function chooseScope() {
        openSheet(<ScopeSheet scope={scope} trackId={initialScope.trackId} onChange={setScope} />);
    }

    if (!draft) {
        return isPending ? (
            <LoadingState message={t('sharing.send.preparing')} />
        ) : (
            <NothingToShare scope={scope} onChooseScope={chooseScope} />
        );
    }
    return (
        <DraftPreview draft={draft} isStale={isPending}>
            <ShareOptions
                scope={scope}
                label={label}
                onChooseScope={chooseScope}
                onLabelChange={setEditedLabel}
            />
        </DraftPreview>
    );
}

export function ShareRatingsScreen({ route }: RootScreenProps<'ShareRatings'>) {
    const isLibrarySettled = useAppSelector(selectIsLibrarySettled);
    return (
        <Screen>
            <NavigationBar title={t('sharing.send.title')} />
            {isLibrarySettled ? (
                <ShareEditor initialScope={route.params} />
            ) : (
                <LoadingState message={t('sharing.send.preparing')} />
            )}
        </Screen>
    );
}
