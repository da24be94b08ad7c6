declare module 'xcode' {
  import type { XcodeObjects } from './xcodeProject';

  export function project(path: string): {
    parseSync: () => { hash: { project: { objects: XcodeObjects } } };
  };
}
