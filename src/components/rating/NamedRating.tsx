import type { RatingValues } from '@/domain/ratings/rating';
import { Row } from '../Layout';
import { TabLabel } from '../Typography';
import { RatingDisplay } from './RatingDisplay';

/** One of two ratings that a row compares. */
export function NamedRating({ ownerName, stars, love }: RatingValues & { ownerName: string }) {
    return (
        <Row $gap={6}>
            <TabLabel aria-hidden>{ownerName}</TabLabel>
            <RatingDisplay ownerName={ownerName} stars={stars} love={love} />
        </Row>
    );
}
