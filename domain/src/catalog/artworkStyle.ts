export const ARTWORK_STYLES = ['color', 'retro'] as const;
export type ArtworkStyle = (typeof ARTWORK_STYLES)[number];

/** The four shades of the Retro theme and of its artwork, darkest first. */
export const RETRO_SHADES = ['#10280F', '#2B5228', '#B0CB86', '#DDEEC2'] as const;
