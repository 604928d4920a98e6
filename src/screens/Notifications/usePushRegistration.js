export function usePushRegistration() {}
