// pako's inflate-only build keeps its compressor out of the bundle, and is published without types.
declare module 'pako/browser/inflate' {
  export { Inflate } from 'pako';
}
