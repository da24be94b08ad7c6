import { join } from 'node:path';
// The sections of valhalla_build_config's output that a routing actor requires. They are kept
// here because that script needs Python.
import valhallaDefaults from './valhallaDefaults.json';

export function getTileDirectory(graphDirectory: string): string {
  return join(graphDirectory, 'tiles');
}

/** Valhalla's log can quote coordinates, so `logType` is '' (no log) in the server. */
export function createValhallaConfig(graphDirectory: string, logType: 'std_err' | ''): object {
  return {
    ...valhallaDefaults,
    logging: { type: logType, color: false },
    mjolnir: {
      tile_dir: getTileDirectory(graphDirectory),
      admin: join(graphDirectory, 'admins.sqlite'),
      include_bicycle: false,
      include_pedestrian: false,
      data_processing: { use_admin_db: true },
    },
  };
}
