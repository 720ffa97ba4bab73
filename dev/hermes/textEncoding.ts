// The Hermes CLI lacks these globals, which React Native has. esbuild injects them.
export { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';
