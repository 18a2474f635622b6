export type VideoEmbed = Record<string, never>;
