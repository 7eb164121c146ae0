import { MAX_TITLE_SCALE, TEXT_SIZES } from '@/theme/typography';

/** Scales text but not spacing, as a phone's text size setting does. */
export async function setTextScale(page, systemScale) {
  const rules = Object.entries(TEXT_SIZES).map(([name, { fontSize, lineHeight }]) => {
    const scale = name === 'title' ? Math.min(systemScale, MAX_TITLE_SCALE) : systemScale;
    return `.text-${name} { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important; }`;
  });
  rules.push(`input, textarea { font-size: ${TEXT_SIZES.body.fontSize * systemScale}px !important; }`);
  await page.addStyleTag({ content: rules.join('\n') });
}
