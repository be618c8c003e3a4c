const LONGEST_BAR = 88;

/** "300 m", "4 km", "1,000 km". */
export function distanceWords(metres: number): string {
  const nearestTen = Math.round(metres / 10) * 10;
  if (nearestTen < 1000) return `${nearestTen} m`;
  return `${Math.round(metres / 1000).toLocaleString('en-GB')} km`;
}

/** What the scale's bar stands for: the longest 1, 2 or 5 followed by noughts that fits. */
export function scaleMetres(metresPerPoint: number): number {
  const metres = metresPerPoint * LONGEST_BAR;
  const unit = 10 ** Math.floor(Math.log10(metres));
  return unit * ([5, 2].find((step) => step * unit <= metres) ?? 1);
}
