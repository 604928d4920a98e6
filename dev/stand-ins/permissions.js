/** Assign `cameraStatus` to simulate the member's answer. */
export function createPermissionsStandIn() {
  const standIn = {
    cameraStatus: 'granted',
    settingsOpenCount: 0,
    checkCamera: async () => standIn.cameraStatus,
    requestCamera: async () => standIn.cameraStatus,
    async openSettings() {
      standIn.settingsOpenCount += 1;
    },
  };
  return standIn;
}
