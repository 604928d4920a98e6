export function useOutboxSync() {}
