export function createLongText(length) {
  return 'Heavy technical rescue unit with a hydraulic crane and winch, '
    .repeat(40)
    .slice(0, length);
}

export const LONGEST_NAME = createLongText(120);
