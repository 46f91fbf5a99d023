/** The product ids of Dexday Plus, which are the same in App Store Connect and the Play Console. */
export const PLUS_PRODUCT_IDS = {
  yearly: 'dexday_plus_yearly',
  monthly: 'dexday_plus_monthly',
} as const;

export type PlusPeriod = keyof typeof PLUS_PRODUCT_IDS;

export const PLUS_PERIODS = Object.keys(PLUS_PRODUCT_IDS) as PlusPeriod[];

export const STORE_NAMES = ['apple', 'google'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

export function isPlusProduct(productId: string | null | undefined): boolean {
  return PLUS_PERIODS.some(period => PLUS_PRODUCT_IDS[period] === productId);
}
