import { z } from 'zod/v3';

export const MAX_PLAYLIST_NAME_LENGTH = 60;

/** A playlist whose tracks the user picks. Its track ids are stored apart from it. */
export const userPlaylistSchema = z.object({
    id: z.string().min(1),
    name: z.string().trim().min(1).max(MAX_PLAYLIST_NAME_LENGTH),
    createdAt: z.number(),
});

export type UserPlaylist = z.infer<typeof userPlaylistSchema>;
