// Hermes provides TextEncoder, which React Native's types do not declare.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
