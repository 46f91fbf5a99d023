/** Also declared in AndroidManifest.xml and Info.plist. */
export const LINK_SCHEME = 'dexday://';
