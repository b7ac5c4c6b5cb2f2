import { Button } from '@/components/buttons/Button';
import { StarArc } from '@/components/rating/StarArc';
import { EmptyState } from '@/components/status/EmptyState';
import { t } from '@/i18n';
import type { ShareScope } from '@/store/outgoingShare/shareDraft';

export function NothingToShare({ scope, onChooseScope }: { scope: ShareScope; onChooseScope: () => void }) {
    return (
        <EmptyState
            illustration={<StarArc />}
            title={t('sharing.empty.title')}
            message={t(scope.playlist ? 'sharing.empty.playlist' : 'sharing.empty.favorites')}
        >
            <Button variant="primary" title={t('sharing.empty.choose')} onPress={onChooseScope} />
        </EmptyState>
    );
}
