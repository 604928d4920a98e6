export function ReconnectBanner() {
  return null;
}
