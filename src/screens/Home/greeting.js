/** Returns the key under `greeting` in the `home` namespace for a local time. */
export function getGreetingKey(now) {
  const hour = now.getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}
