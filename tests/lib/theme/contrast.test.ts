import { ACCENT_NAMES, ACCENT_RAMPS } from "@/lib/theme/accents";
import { COLORS, parseColorChannels } from "@/lib/theme/colors";

const MIN_CONTRAST = 4.5;
const SURFACES = ["background", "backgroundTop", "card", "raised", "pressed", "sheet"].map((name) =>
  parseColorChannels(COLORS[name]),
);

/** WCAG 2's relative luminance. */
function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(textColor, backgrounds) {
  const text = getLuminance(parseColorChannels(textColor)) + 0.05;
  const ratios = backgrounds
    .map((background) => getLuminance(background) + 0.05)
    .map((background) => Math.max(text / background, background / text));
  return Math.min(...ratios);
}

function tintCard(color, opacity) {
  const card = parseColorChannels(COLORS.card);
  return parseColorChannels(color).map(
    (channel, index) => channel * opacity + card[index] * (1 - opacity),
  );
}

test.each(["primary", "secondary", "tertiary", "success", "warning", "danger"])(
  "%s text is readable on every surface",
  (name) => {
    expect(getLowestContrast(COLORS[name], SURFACES)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

describe.each(ACCENT_NAMES)("the %s accent", (name) => {
  const ramp = ACCENT_RAMPS[name];

  test("is readable as text on surfaces and on its strongest tint", () => {
    const backgrounds = [...SURFACES, tintCard(ramp[500], 0.25)];

    expect(getLowestContrast(ramp[300], backgrounds)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test("is readable as a tab label", () => {
    expect(getLowestContrast(ramp[400], SURFACES)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test("makes a button's label readable", () => {
    const actual = getLowestContrast(COLORS.inverse, [parseColorChannels(ramp[400])]);

    expect(actual).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test("keeps tertiary text readable on a highlighted card", () => {
    const actual = getLowestContrast(COLORS.tertiary, [tintCard(ramp[500], 0.07)]);

    expect(actual).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
