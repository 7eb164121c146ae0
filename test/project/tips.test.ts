import { TIP_CATEGORIES, TIPS } from '@/content/tips';

test.each(TIP_CATEGORIES)('%s has at least three tips', (category) => {
  expect(TIPS.filter((tip) => tip.category === category).length).toBeGreaterThanOrEqual(3);
});

test('no tip has a link or an image, which would reach the network', () => {
  expect(TIPS.map((tip) => tip.bodyMarkdown).join()).not.toMatch(/\]\(|https?:|www\./);
});
