import { FOCUS_GRADIENTS, THEME_COLORS } from '@/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const parseChannels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** The luminance of `layers` painted bottom first. */
function getLuminance(...layers) {
  const channels = layers
    .map(parseChannels)
    .reduce((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    );
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, ...backgroundLayers) {
  const luminances = [getLuminance(foreground), getLuminance(...backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEME_COLORS))('%s theme', (_name, colors) => {
  describe.each(['page', 'raised'])('on %s', (surface) => {
    test.each(['ink', 'muted', 'accentInk', 'danger', 'warning', 'success'])('%s text passes AA', (tone) => {
      expect(getContrast(colors[tone], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  test.each(['accent', 'dangerFill', 'successFill'])('white text on %s passes AA', (fill) => {
    expect(getContrast(colors.onAccent, colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['page', 'raised'])('control outlines on %s pass AA', (surface) => {
    expect(getContrast(colors.controlOutline, colors[surface])).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});

describe('text on a focus control', () => {
  const { onAccent, glass, scrim } = THEME_COLORS.light;

  test.each(FOCUS_GRADIENTS.flatMap(({ colors }) => colors))(
    'passes AA over the gradient stop %s',
    (color) => {
      expect(getContrast(onAccent, color, glass)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test('passes AA over a white photo', () => {
    expect(getContrast(onAccent, '#FFFFFF', scrim, glass)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
