function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16));
}

/** Returns `share` of `color` over `background`. Both are `#RRGGBB`. */
export function mixColors(color: string, background: string, share: number): string {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(color).map((channel, index) =>
    Math.round(channel * share + backgroundChannels[index]! * (1 - share)),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}
