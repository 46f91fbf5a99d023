export const PERMISSION_NAMES = ['calendar', 'photos', 'notifications'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export interface Permissions {
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system prompt if the system still allows one. Resolves to whether access is granted. */
  request(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}
