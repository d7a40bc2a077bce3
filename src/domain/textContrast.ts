/** The relative luminance at which black and white have the same WCAG contrast, 4.58. */
const EQUAL_CONTRAST_LUMINANCE = 0.179;

function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns black or white, whichever has more contrast on a #RRGGBB `backgroundColor`. */
export function getReadableTextColor(backgroundColor: string): string {
  return getLuminance(backgroundColor) > EQUAL_CONTRAST_LUMINANCE ? '#000000' : '#FFFFFF';
}
