export function CameraStandIn() {
  return null;
}
