const TIMER_APIS = [
  'cancelAnimationFrame',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/** Sets `Date` to `now` for the rest of the test file. Timers stay real. */
export function setCurrentDate(now) {
  jest.useFakeTimers({ now, advanceTimers: true, doNotFake: TIMER_APIS });
}
