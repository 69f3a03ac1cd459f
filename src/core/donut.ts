import { STATUSES } from '../constants/statuses';
import type { StatusCounts } from '../types/model';

const GAP = 0.008;

/** Each status's arc as shares of the ring. A lone status has no gap, and a rare one still shows. */
export function donutArcs(counts: StatusCounts) {
  const present = STATUSES.filter((status) => counts[status] > 0);
  const total = present.reduce((sum, status) => sum + counts[status], 0);
  let before = 0;
  const arcs = present.map((status) => {
    const share = counts[status] / total;
    const gap = present.length > 1 ? Math.min(GAP, share / 4) : 0;
    const arc = { status, start: before + gap / 2, length: share - gap };
    before += share;
    return arc;
  });
  return { total, arcs };
}
