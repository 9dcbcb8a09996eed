/** A day on duty is filled with its shift's colour. Any other day has the shift's tint. */
export function getDayColors(theme, { shift, isOnDuty }) {
  return isOnDuty
    ? { backgroundColor: theme.shiftFill[shift], textTone: 'onFill', shiftTone: 'onFill' }
    : { backgroundColor: theme.shiftTint[shift], textTone: 'default', shiftTone: shift };
}
