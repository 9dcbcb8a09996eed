const DECIMAL_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;

export function getNonNegativeModulo(dividend, divisor) {
  return ((dividend % divisor) + divisor) % divisor;
}

export function roundToHundredths(value) {
  return Math.round(value * 100) / 100;
}

/** Sums values of at most two decimals without accumulating floating-point error. */
export function sumDecimals(values) {
  return roundToHundredths(values.reduce((sum, value) => sum + value, 0));
}

/** Splits `total` in proportion to `weights`, into hundredths that sum exactly to `total`. */
export function splitTotal(total, weights) {
  const weightSum = sumDecimals(weights) || 1;
  const getRunningTotal = (length) =>
    roundToHundredths((total * sumDecimals(weights.slice(0, length))) / weightSum);
  return weights.map((weight, index) =>
    roundToHundredths(getRunningTotal(index + 1) - getRunningTotal(index)),
  );
}

/**
 * Parses a non-negative number with a decimal comma or point, or returns null. The limit of two
 * decimals rejects a grouped number such as "1,032" instead of parsing it as 1.032.
 */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}
