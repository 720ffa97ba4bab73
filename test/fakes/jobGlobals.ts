import { TextDecoder } from 'node:util';

// The job bundle brings a full TextDecoder. Jobs that run inline would get Expo's, which has only UTF-8.
Object.assign(globalThis, { TextDecoder });
