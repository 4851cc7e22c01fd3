const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function toLinearChannel(channel) {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(color) {
  return CHANNEL_WEIGHTS.reduce((sum, weight, index) => sum + weight * toLinearChannel(color[index]), 0);
}

/** The contrast ratio of two `[red, green, blue]` colours. The formula and its constants are WCAG 2.2's. */
export function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the `[red, green, blue]` of a "#RRGGBB" colour. */
export function parseHexColor(hexColor) {
  return [...Buffer.from(hexColor.slice(1), 'hex')];
}
