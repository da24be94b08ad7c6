import type { Coordinates } from '@child-travel-time/contract/coordinates';

const CELL_SIZE_DEGREES = 0.01;
const NEIGHBOUR_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => [row, column] as const),
);

function getCellKey({ lat, lon }: Coordinates, rowOffset = 0, columnOffset = 0): string {
  return `${Math.floor(lat / CELL_SIZE_DEGREES) + rowOffset}/${Math.floor(lon / CELL_SIZE_DEGREES) + columnOffset}`;
}

/** Groups points that are connected through neighbouring grid cells of about a kilometre. */
export function clusterPoints<Point extends Coordinates>(points: Point[]): Point[][] {
  const unvisitedCells = Map.groupBy(points, (point) => getCellKey(point));
  const clusters: Point[][] = [];
  for (const [startKey, startCell] of unvisitedCells) {
    unvisitedCells.delete(startKey);
    const cells = [startCell];
    // The loop also visits the cells that it appends.
    for (const [point] of cells) {
      for (const offset of NEIGHBOUR_OFFSETS) {
        const key = point && getCellKey(point, ...offset);
        const neighbour = key && unvisitedCells.get(key);
        if (neighbour) {
          unvisitedCells.delete(key);
          cells.push(neighbour);
        }
      }
    }
    clusters.push(cells.flat());
  }
  return clusters;
}
