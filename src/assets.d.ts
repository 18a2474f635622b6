// Metro turns an imported asset into a module id that expo-asset, expo-font and Skia resolve.
declare module '*.otf' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.svg' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.jpg' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.wav' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.flac' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.ogg' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.opus' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.mid' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.sng' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.txt' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.ttf' {
  const moduleId: number;
  export default moduleId;
}
