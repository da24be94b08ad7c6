declare module '*.webp' {
  import type { ImageRequireSource } from 'react-native';
  const source: ImageRequireSource;
  export default source;
}

declare module '*.mp3' {
  const assetId: number;
  export default assetId;
}
