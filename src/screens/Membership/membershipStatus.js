export function hasAccess(membership) {
  return ['active', 'grace', 'cancelled'].includes(membership.status);
}
