import { Button } from '@/components/buttons/Button';
import { TextField } from '@/components/form/TextField';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Banner } from '@/components/status/Banner';
import { Caption, Subtitle } from '@/components/Typography';
import { t } from '@/i18n';
import { useWebDavForm } from './useWebDavForm';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export function WebDavSetupScreen() {
    const { getFieldProps, submitForm, isConnecting, problem } = useWebDavForm();
    return (
        <Screen>
            <NavigationBar title={t('sync.location.webDav')} />
            <ScrollContent>
                <Subtitle>{t('sync.webDav.introduction')}</Subtitle>
                <TextField
                    {...getFieldProps('address')}
                    {...VERBATIM_INPUT}
                    inputMode="url"
                    placeholder={t('sync.webDav.addressPlaceholder')}
                />
                <TextField {...getFieldProps('username')} {...VERBATIM_INPUT} autoComplete="username" />
                <TextField
                    {...getFieldProps('password')}
                    {...VERBATIM_INPUT}
                    autoComplete="current-password"
                    enterKeyHint="go"
                    secureTextEntry
                    onSubmitEditing={submitForm}
                />
                {problem && (
                    <Banner title={t('sync.webDav.failed')} message={t(`sync.webDav.problem.${problem}`)} />
                )}
                <Button
                    variant="primary"
                    title={t(isConnecting ? 'sync.webDav.connecting' : 'sync.webDav.connect')}
                    isBusy={isConnecting}
                    onPress={submitForm}
                />
                <Caption>{t('sync.webDav.footer')}</Caption>
            </ScrollContent>
        </Screen>
    );
}
