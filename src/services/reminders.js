export function createReminders() {
  return { cancelDrawReminders: async () => {} };
}
