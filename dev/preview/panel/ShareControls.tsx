import { useEffect, useState, useSyncExternalStore } from 'react';
import { SHARE_FILE_EXTENSION } from '@/domain/sharing/payloadFormat';
import { createShareLink } from '@/domain/sharing/shareLink';
import { DEMO_SHARE } from '../../demo/demoShare';
import type { ReceivedShare } from '../../fakes/createFakeShareSheet';
import type { Preview } from '../createPreview';
import { PanelSection } from './controls';

type ReceivedFile = ReceivedShare['files'][number];

const FULL_WIDTH = { width: '100%' };

function DownloadLink({ file }: { file: ReceivedFile }) {
    const [url, setUrl] = useState<string>();

    useEffect(() => {
        const objectUrl = URL.createObjectURL(new Blob([file.bytes.slice()], { type: file.mimeType }));
        setUrl(objectUrl);
        return () => URL.revokeObjectURL(objectUrl);
    }, [file]);

    return (
        <a href={url} download={file.name} style={FULL_WIDTH}>
            {file.mimeType === 'image/png' && <img src={url} alt="" style={FULL_WIDTH} />}
            Download {file.name}
        </a>
    );
}

/** Plays the app that receives a share, and the friend who sends one. */
export function ShareControls({ preview }: { preview: Preview }) {
    const { appLifecycle, fileSystem, shareSheet } = preview.services;
    const lastShare = useSyncExternalStore(shareSheet.subscribeToShares, shareSheet.getLastShare);
    const shareFile = lastShare?.files.find(({ name }) => name.endsWith(SHARE_FILE_EXTENSION));
    const [link, setLink] = useState('');

    function openFile({ name, bytes }: ReceivedFile) {
        appLifecycle.openUrl(fileSystem.addExternalFile(name, bytes).uri);
    }

    return (
        <PanelSection title="Sharing">
            <label>
                Link
                <input
                    value={link}
                    placeholder="starlingplayer://"
                    onChange={(event) => setLink(event.target.value)}
                />
            </label>
            <button disabled={link === ''} onClick={() => appLifecycle.openUrl(link)}>
                Open link
            </button>
            <button onClick={() => createShareLink(DEMO_SHARE).then(appLifecycle.openUrl)}>
                Receive a share
            </button>
            {lastShare?.message && (
                <textarea
                    aria-label="Last shared message"
                    readOnly
                    rows={6}
                    value={lastShare.message}
                    style={FULL_WIDTH}
                />
            )}
            {lastShare?.files.map((file) => (
                <DownloadLink key={file.name} file={file} />
            ))}
            {shareFile && <button onClick={() => openFile(shareFile)}>Open the attached file</button>}
        </PanelSection>
    );
}
