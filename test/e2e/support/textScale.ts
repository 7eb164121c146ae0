import { MAX_TITLE_SCALE, TEXT_SIZES } from '@/theme/typography';

/**
 * Runs in the page. react-native-web inserts one rule per declaration when it is first used, and each text size
 * has its own line height. `declarations` maps those line heights to the CSS that overrides them.
 */
function overrideTextRules(declarations) {
  const { sheet } = document.getElementById('react-native-stylesheet');
  const overrides = document.head.appendChild(document.createElement('style'));

  function overrideRule({ selectorText, style }) {
    if (style?.lineHeight in declarations)
      overrides.append(`${selectorText} { ${declarations[style.lineHeight]} }`);
  }

  for (const rule of sheet.cssRules) overrideRule(rule);
  sheet.insertRule = (...ruleArguments) => {
    const index = CSSStyleSheet.prototype.insertRule.apply(sheet, ruleArguments);
    overrideRule(sheet.cssRules[index]);
    return index;
  };
}

/** Scales text but not spacing, as a phone's text size setting does. */
export async function setTextScale(page, systemScale) {
  const declarations = Object.entries(TEXT_SIZES).map(([name, { fontSize, lineHeight }]) => {
    const scale = name === 'title' ? Math.min(systemScale, MAX_TITLE_SCALE) : systemScale;
    return [
      `${lineHeight}px`,
      `font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important;`,
    ];
  });
  await page.evaluate(overrideTextRules, Object.fromEntries(declarations));
  await page.addStyleTag({
    content: `input, textarea { font-size: ${TEXT_SIZES.body.fontSize * systemScale}px !important; }`,
  });
}
