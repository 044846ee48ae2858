import type { Role } from '@data/model';

const ROLE_RANKS: Record<Role, number> = {
  READ: 1,
  WRITE: 2,
  ADMIN: 3,
  OWNER: 4,
};

/** Whether `role` has at least the rights of `minimumRole`. A non-member (`null`) has none. */
export function hasRole(
  role: Role | null | undefined,
  minimumRole: Role,
): boolean {
  return (role ? ROLE_RANKS[role] : 0) >= ROLE_RANKS[minimumRole];
}
