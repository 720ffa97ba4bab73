// A worklet runtime has no TextDecoder, and the Hermes CLI no TextEncoder. esbuild injects these.
export { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';
