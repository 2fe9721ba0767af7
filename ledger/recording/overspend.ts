/** The balance after `changeMinor`, if that lowers it to a negative amount; otherwise null. */
export function computeOverspentBalance(
  remainingMinor: number,
  changeMinor: number,
): number | null {
  const balance = remainingMinor + changeMinor;
  return changeMinor < 0 && balance < 0 ? balance : null;
}
