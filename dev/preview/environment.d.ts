declare module '*?url' {
  const url: string;
  export default url;
}

interface ImportMeta {
  /** `BACKEND_URL` is empty when the preview runs on the fake `PlaceService`. */
  env: { BACKEND_URL: string };
}
