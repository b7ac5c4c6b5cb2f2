import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useDiscardConfirmation } from '@/components/screen/useDiscardConfirmation';
import { parseWebDavAddress } from '@/domain/sync/parseWebDavAddress';
import type { SyncProblem } from '@/domain/sync/SyncError';
import type { SyncLocation, WebDavLocation } from '@/domain/sync/syncLocation';
import { t } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSyncLocation } from '@/store/sync/slice';
import { connectWebDav } from '@/store/sync/thunks';

type FieldName = 'address' | 'username' | 'password';
type FieldTexts = Record<FieldName, string>;

function getInitialValues(location: SyncLocation | null): FieldTexts {
    return location?.kind === 'webDav'
        ? { address: location.url, username: location.username, password: '' }
        : { address: '', username: '', password: '' };
}

function getFieldErrors({ address, username, password }: FieldTexts): Partial<FieldTexts> {
    const { problem } = parseWebDavAddress(address);
    return {
        address: problem ? t(`sync.webDav.addressError.${problem}`) : undefined,
        username: username.trim() === '' ? t('sync.webDav.usernameError') : undefined,
        password: password === '' ? t('sync.webDav.passwordError') : undefined,
    };
}

/** Holds the form in component state, which keeps the password out of the store. Success closes the screen. */
export function useWebDavForm() {
    const dispatch = useAppDispatch();
    const initialValues = getInitialValues(useAppSelector(selectSyncLocation));
    const [values, setValues] = useState(initialValues);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const [isConnecting, setIsConnecting] = useState(false);
    const [problem, setProblem] = useState<SyncProblem | null>(null);
    const closeScreen = useDiscardConfirmation(!shallowEqual(values, initialValues));
    const connectionAttempt = useRef<AbortController>(null);
    const errors = getFieldErrors(values);

    useEffect(() => () => connectionAttempt.current?.abort(), []);

    async function connectToServer(location: WebDavLocation) {
        connectionAttempt.current = new AbortController();
        const { signal } = connectionAttempt.current;
        setProblem(null);
        setIsConnecting(true);
        const connectionProblem = await dispatch(connectWebDav(location, values.password, signal));
        setIsConnecting(false);
        setProblem(connectionProblem);
        if (!connectionProblem && !signal.aborted) {
            closeScreen();
        }
    }

    function submitForm() {
        // The keyboard would cover the result.
        Keyboard.dismiss();
        setWasSubmitted(true);
        const { url } = parseWebDavAddress(values.address);
        if (url !== null && !errors.username && !errors.password && !isConnecting) {
            connectToServer({ kind: 'webDav', url, username: values.username.trim() });
        }
    }

    function getFieldProps(name: FieldName) {
        return {
            label: t(`sync.webDav.${name}`),
            value: values[name],
            error: wasSubmitted ? errors[name] : undefined,
            onChangeText: (text: string) => setValues((current) => ({ ...current, [name]: text })),
        };
    }

    return { getFieldProps, submitForm, isConnecting, problem };
}
