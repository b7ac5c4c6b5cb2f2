import QRCode from 'react-native-qrcode-svg';
import styled from 'styled-components/native';
import { Column, Row } from '@/components/Layout';
import { Caption, Label } from '@/components/Typography';
import { fitsQrCode } from '@/domain/sharing/fitShareLink';
import { t } from '@/i18n';
import { needsShareFile, type ShareDraft } from '@/store/outgoingShare/shareDraft';
import { radii } from '@/theme';

/** Two points for each of the 85 modules of the largest code. */
const CODE_SIZE = 170;

const Container = styled(Row)`
    flex-wrap: wrap;
`;

const QuietZone = styled.View`
    padding: 12px;
    border-radius: ${radii.control}px;
    background-color: ${({ theme }) => theme.colors.white};
`;

/** On a narrow phone it wraps below the code, which never shrinks. */
const Description = styled(Column)`
    flex-grow: 1;
    flex-basis: 90px;
`;

/** The QR code, and what it holds. `hiddenItemCount` is the number of items that have no row on the card. */
export function CardCode({ draft, hiddenItemCount }: { draft: ShareDraft; hiddenItemCount: number }) {
    const { items, link, linkItemCount } = draft;
    const isPartial = needsShareFile(draft);
    const headline = isPartial
        ? t('sharing.card.topOfTotal', { count: linkItemCount, total: items.length })
        : hiddenItemCount > 0 && t('sharing.card.more', { count: hiddenItemCount });
    const scanHint = t(isPartial ? 'sharing.card.scanPart' : 'sharing.card.scanAll', { count: items.length });

    return (
        <Container $gap={14}>
            {fitsQrCode(link) && (
                <QuietZone accessible role="img" aria-label={t('sharing.card.code')}>
                    <QRCode value={link} size={CODE_SIZE} ecl="L" />
                </QuietZone>
            )}
            <Description $gap={4}>
                {headline && <Label allowFontScaling={false}>{headline}</Label>}
                <Caption allowFontScaling={false}>
                    {fitsQrCode(link) ? scanHint : t('sharing.card.noCode')}
                </Caption>
            </Description>
        </Container>
    );
}
