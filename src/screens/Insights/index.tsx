import { useState } from 'react';
import styled from 'styled-components/native';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { t } from '@/i18n';
import { PAGE_MARGIN } from '@/theme';
import { HistoryList } from './history/HistoryList';
import { InsightsOverview } from './overview/InsightsOverview';

const TAB_NAMES = ['insights', 'history'] as const;
const TAB_OPTIONS = TAB_NAMES.map((value) => ({ value, label: t(`history.tabs.${value}`) }));

const Tabs = styled.View`
    padding: 4px ${PAGE_MARGIN}px 8px;
`;

export function InsightsScreen() {
    const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('insights');
    return (
        <Screen>
            <NavigationBar title={t('history.title')} />
            <Tabs>
                <SegmentedControl
                    label={t('history.title')}
                    value={tabName}
                    options={TAB_OPTIONS}
                    onChange={setTabName}
                />
            </Tabs>
            {tabName === 'insights' ? <InsightsOverview /> : <HistoryList />}
        </Screen>
    );
}
