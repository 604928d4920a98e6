export function createDocumentPickerStandIn() {
  return {};
}
