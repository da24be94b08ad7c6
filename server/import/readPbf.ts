import { createReadStream } from 'node:fs';
import { pipeline, type TransformCallback } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { OSMTransform } from 'osm-pbf-parser-node';

export type Tags = Record<string, string>;

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

const HEADER_SIGNATURE = 'OSMHeader';
const HEADER_SEARCH_BYTES = 32;

/** OSMTransform throws on a damaged block, which would bypass the stream's error handling. */
class PbfParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error as Error);
    }
  }
}

export async function assertPbfFile(path: string): Promise<void> {
  const header = await buffer(createReadStream(path, { end: HEADER_SEARCH_BYTES })).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(`Cannot read ${path} (${error.code}).`, { cause: error });
    },
  );
  if (!header.includes(HEADER_SIGNATURE)) {
    throw new Error(`${path} is not an OpenStreetMap PBF file (.osm.pbf).`);
  }
}

/** Yields the file's elements one block at a time. */
export async function* readPbf(path: string): AsyncGenerator<OsmElement[]> {
  const parser = new PbfParser({ withTags: true }, { readableHighWaterMark: 1 });
  try {
    // A failure of either stream also rejects the iteration.
    for await (const block of pipeline(createReadStream(path), parser, () => {})) {
      yield (block as OsmElement[]).filter((element) => 'type' in element);
    }
  } catch (error) {
    throw new Error(
      `${path} is truncated or damaged (${(error as Error).message}). Download it again.`,
      { cause: error },
    );
  }
}
