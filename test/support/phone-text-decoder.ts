// @exodus/bytes takes a global Buffer to mean that TextDecoder is Node's, but jest-expo installs
// Expo's, which reads only UTF-8. A phone has no Buffer, so the module is loaded without one.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
