import type { Coordinates } from '@child-travel-time/contract/coordinates';
import { findMinimum } from '../collections';
import { getDistanceKm } from '../geometry';

export type Line = [lon: number, lat: number][];

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function getBounds(lines: Line[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lon, lat] of lines.flat()) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function getDiagonalKm(lines: Line[]): number {
  const { west, south, east, north } = getBounds(lines);
  return getDistanceKm({ lat: south, lon: west }, { lat: north, lon: east });
}

/** Whether the lines form rings. They do not when the extract cuts through an area. */
export function isClosed(lines: Line[]): boolean {
  const openEnds = new Set<string>();
  for (const end of lines.flatMap((line) => [String(line[0]), String(line.at(-1))])) {
    if (!openEnds.delete(end)) {
      openEnds.add(end);
    }
  }
  return openEnds.size === 0;
}

/** The largest ring of an area of separate rings, whose common centre may lie in none of them. */
export function getMainPart(lines: Line[]): Line[] {
  const parts = lines.map((line) => [line]);
  return (
    (parts.length > 1 &&
      parts.every(isClosed) &&
      findMinimum(parts, (part) => -getDiagonalKm(part))) ||
    lines
  );
}

/** The middle vertex of an open line, or the centre of anything else. */
export function getPosition(lines: Line[]): Coordinates {
  const vertices = lines.flat();
  const middleVertex = vertices[Math.floor(vertices.length / 2)];
  if (middleVertex && lines.length === 1 && !isClosed(lines)) {
    return { lon: middleVertex[0], lat: middleVertex[1] };
  }
  const { west, south, east, north } = getBounds(getMainPart(lines));
  // Seven decimals are OpenStreetMap's own precision.
  const getMean = (first: number, second: number): number =>
    Number(((first + second) / 2).toFixed(7));
  return { lon: getMean(west, east), lat: getMean(south, north) };
}
