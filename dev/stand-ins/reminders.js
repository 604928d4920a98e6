/** Keeps reminders in `scheduledReminders`. Set `isPermitted` to false to simulate a denial. */
export function createRemindersStandIn() {
  const standIn = {
    isPermitted: true,
    scheduledReminders: [],
    hasPermission: async () => standIn.isPermitted,
    requestPermission: async () => standIn.isPermitted,
    async openSettings() {
      standIn.isPermitted = true;
    },
    async replaceDrawReminders(reminders) {
      standIn.scheduledReminders = reminders;
    },
    cancelDrawReminders: () => standIn.replaceDrawReminders([]),
  };
  return standIn;
}
