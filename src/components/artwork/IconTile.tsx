import styled from 'styled-components/native';
import { Icon, type IconProps } from '../Icon';
import { ArtworkFrame, THUMBNAIL_SIZE } from './Artwork';

const AccentFrame = styled(ArtworkFrame)`
    background-color: ${({ theme }) => theme.colors.accentFill};
`;

/** An icon in the position of a row's artwork. */
export function IconTile({ isAccented = false, ...iconProps }: IconProps & { isAccented?: boolean }) {
    const Frame = isAccented ? AccentFrame : ArtworkFrame;
    return (
        <Frame $size={THUMBNAIL_SIZE}>
            <Icon size={20} color={isAccented ? 'accent' : 'secondaryText'} {...iconProps} />
        </Frame>
    );
}
