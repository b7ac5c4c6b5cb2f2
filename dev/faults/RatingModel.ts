import { UNRATED, type RatingValues } from '@/domain/ratings/rating';
import type { PortableRating } from '@/domain/ratings/portableRating';

const FIELDS = ['stars', 'love'] as const;

interface FieldModel {
    /** Every value that the field was given, by the time of the change. */
    valuesByTime: Map<number, RatingValues[keyof RatingValues]>;
    /** The time of the newest change that must not be lost. */
    requiredAt: number;
}

interface SongModel extends Record<keyof RatingValues, FieldModel> {
    /** A deletion may have removed the changes up to this time. */
    deletableUntil: number;
    /** A deletion has removed the changes up to this time, and they must not return. */
    deletedUntil: number;
}

function createSongModel(): SongModel {
    return {
        stars: { valuesByTime: new Map([[0, UNRATED.stars]]), requiredAt: 0 },
        love: { valuesByTime: new Map([[0, UNRATED.love]]), requiredAt: 0 },
        deletableUntil: 0,
        deletedUntil: 0,
    };
}

/**
 * What each song, identified by its title, may show after a restart: the required change, or a later one.
 * No two changes have the same time, so the model needs no conflict rule.
 */
export class RatingModel {
    private readonly songs = new Map<string, SongModel>();

    recordChange(title: string, values: Partial<RatingValues>, changedAt: number): void {
        for (const field of FIELDS) {
            const value = values[field];
            if (value !== undefined) {
                this.getSong(title)[field].valuesByTime.set(changedAt, value);
            }
        }
    }

    requireRatings(ratings: Iterable<PortableRating>): void {
        for (const rating of ratings) {
            for (const field of FIELDS) {
                const model = this.getSong(rating.title)[field];
                model.requiredAt = Math.max(model.requiredAt, rating[`${field}Version`].updatedAt);
            }
        }
    }

    /** Storage lost the ratings of `titles`, and perhaps any tombstone. */
    recordCorruption(titles: string[]): void {
        for (const title of titles) {
            FIELDS.forEach((field) => (this.getSong(title)[field].requiredAt = 0));
        }
        this.songs.forEach((song) => (song.deletedUntil = 0));
    }

    allowDeletion(title: string, deletableUntil: number): void {
        this.getSong(title).deletableUntil = deletableUntil;
    }

    requireDeletion(title: string, deletedUntil: number): void {
        this.getSong(title).deletedUntil = deletedUntil;
    }

    /** The rating of a file that is imported again may return from the cloud or a backup. */
    recordImport(title: string): void {
        this.getSong(title).deletedUntil = 0;
    }

    listViolations(getRating: (title: string) => PortableRating | undefined): string[] {
        return [...this.songs].flatMap(([title, song]) => {
            const rating = getRating(title);
            if (rating && rating.updatedAt <= song.deletedUntil) {
                return `The deleted rating of ${title} returned`;
            }
            return FIELDS.flatMap((field) => {
                const { valuesByTime, requiredAt } = song[field];
                const value = (rating ?? UNRATED)[field];
                const updatedAt = rating?.[`${field}Version`].updatedAt ?? 0;
                const description = `${title} has ${field} ${value} from ${updatedAt}`;
                if (valuesByTime.get(updatedAt) !== value) {
                    return `${description}, which was never set`;
                }
                const isLost = updatedAt < requiredAt && requiredAt > song.deletableUntil;
                return isLost ? `${description}, and lost the change from ${requiredAt}` : [];
            });
        });
    }

    private getSong(title: string): SongModel {
        const song = this.songs.get(title) ?? createSongModel();
        this.songs.set(title, song);
        return song;
    }
}
