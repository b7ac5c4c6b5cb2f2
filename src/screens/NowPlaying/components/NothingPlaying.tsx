import Folder from 'lucide-react-native/icons/folder';
import Library from 'lucide-react-native/icons/library';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/Layout';
import { StarArc } from '@/components/rating/StarArc';
import { EmptyState } from '@/components/status/EmptyState';
import { t } from '@/i18n';
import { useRootNavigation } from '@/screens/routes';

export function NothingPlaying() {
    const navigation = useRootNavigation();
    return (
        <EmptyState
            illustration={<StarArc />}
            title={t('player.empty.title')}
            message={t('player.empty.message')}
        >
            <Row $gap={8}>
                <Button
                    fillsRow
                    variant="primary"
                    icon={Library}
                    title={t('player.library')}
                    onPress={() => navigation.navigate('Library', { screen: 'Songs' })}
                />
                <Button
                    fillsRow
                    icon={Folder}
                    title={t('player.files')}
                    onPress={() => navigation.navigate('Library', { screen: 'Files' })}
                />
            </Row>
        </EmptyState>
    );
}
