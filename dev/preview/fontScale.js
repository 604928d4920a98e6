import { Dimensions } from 'react-native';

const TEXT_SELECTOR = 'div[dir], h1[dir], input, textarea';

/** react-native-web drops this prop, so it is read from the element's nearest React ancestor. */
function findMaxMultiplier(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  let fiber = element[fiberKey];
  while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
}

/** Scales text as a phone's text size setting does; react-native-web always reports a scale of 1. */
export function simulateFontScale(fontScale) {
  const setFontScale = ({ window }) => Object.assign(window, { fontScale });
  setFontScale({ window: Dimensions.get('window') });
  Dimensions.addEventListener('change', setFontScale);

  new MutationObserver(() => {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      if (!element.style.zoom && !element.querySelector('div')) {
        element.style.zoom = Math.min(fontScale, findMaxMultiplier(element));
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
