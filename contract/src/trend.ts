export const trendPct = (count: number, priorCount: number): number =>
  // Adding zero turns -0 into 0.
  Math.round(((count - priorCount) / Math.max(priorCount, 1)) * 100) + 0;
