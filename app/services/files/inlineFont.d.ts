/** The browser build's way to bundle a file as a data URL. */
declare module '*.ttf?inline' {
  const dataUrl: string;
  export default dataUrl;
}
