export function createRemindersStandIn() {
  return { cancelDrawReminders: async () => {} };
}
