export type PermissionName = 'camera' | 'library';

/** Assign to a member to change the user's answer. */
export type FakePermissions = Record<PermissionName, 'granted' | 'denied'>;
