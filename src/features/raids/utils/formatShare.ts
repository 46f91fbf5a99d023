/** Formats 0.84 as "84%". */
export function formatShare(share: number): string {
  return `${Math.round(share * 100)}%`;
}
