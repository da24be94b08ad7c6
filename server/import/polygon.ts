import type { Coordinates } from '@child-travel-time/contract/coordinates';
import Flatbush from 'flatbush';
import { getBounds, type Bounds, type Line } from './shapes';

/** An area given by its outline. Indexed edges keep queries fast on a country's border. */
export class Polygon {
  readonly bounds: Bounds;
  private readonly edgeIndex: Flatbush;
  /** Whether each edge runs from the south-west to the north-east corner of its box. */
  private readonly isEdgeRising: Uint8Array;

  constructor(lines: Line[]) {
    const edges = lines.flatMap((line) =>
      line.map((end, index) => [line[index - 1] ?? end, end] as const),
    );
    this.bounds = getBounds(lines);
    this.edgeIndex = new Flatbush(edges.length);
    this.isEdgeRising = new Uint8Array(edges.length);
    for (const [[x1, y1], [x2, y2]] of edges) {
      const index = this.edgeIndex.add(
        Math.min(x1, x2),
        Math.min(y1, y2),
        Math.max(x1, x2),
        Math.max(y1, y2),
      );
      this.isEdgeRising[index] = Number(x1 < x2 === y1 < y2);
    }
    this.edgeIndex.finish();
  }

  /** The longitude intervals in which the parallel at `lat` is inside the polygon. */
  getIntervals(lat: number): { west: number; east: number }[] {
    const crossings: number[] = [];
    this.edgeIndex.search(-180, lat, 180, lat, (index, west, south, east, north) => {
      // Excluding the northern end counts a vertex on the parallel once.
      if (lat < north) {
        const offset = ((lat - south) / (north - south)) * (east - west);
        crossings.push(this.isEdgeRising[index] ? west + offset : east - offset);
      }
      return false;
    });
    crossings.sort((first, second) => first - second);
    return crossings.flatMap((east, index) =>
      index % 2 === 1 ? [{ west: crossings[index - 1] ?? east, east }] : [],
    );
  }

  contains({ lat, lon }: Coordinates): boolean {
    return this.getIntervals(lat).some(({ west, east }) => lon >= west && lon <= east);
  }
}
