/** Runs in the page. A finished animation overrides a style without replacing it. */
function overrideTextSizes(fontScale) {
  const hasText = element =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(node => node instanceof Text);
  const scaleLength = length =>
    length.replace(/[\d.]+/, value => value * fontScale);

  // Every size is read before any is changed, because nested text inherits it.
  return [...document.querySelectorAll('#root :not(#system-bars *)')]
    .filter(hasText)
    .map(element => ({element, style: getComputedStyle(element)}))
    .filter(({style}) => !style.fontFamily.includes('Ionicons'))
    .map(({element, style}) => ({
      element,
      fontSize: scaleLength(style.fontSize),
      lineHeight: scaleLength(style.lineHeight),
    }))
    .map(({element, ...keyframe}) =>
      element.animate(keyframe, {fill: 'forwards'}),
    );
}

/**
 * Multiplies the rendered text's size by `fontScale`, and resolves to a function
 * that restores it. The browser has no text size setting, so the app's
 * `fontScale` stays 1 and `maxFontSizeMultiplier` does not apply.
 */
export async function enlargeText(page, fontScale) {
  const overrides = await page.evaluateHandle(overrideTextSizes, fontScale);
  return () =>
    overrides.evaluate(animations =>
      animations.forEach(animation => animation.cancel()),
    );
}
