export function OrdersHomeSection() {
  return null;
}
