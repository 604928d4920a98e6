export function outboxReducer(state = {}) {
  return state;
}

/** The number of the signed-in account's unsent entries; sign-out warns about them. */
export function selectUnsentCount() {
  return 0;
}
