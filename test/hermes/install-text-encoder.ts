/** The app's Hermes has a native TextEncoder. This older VM has none. */
class Utf8TextEncoder {
  encode(text = ''): Uint8Array {
    const byteText = unescape(encodeURIComponent(text));
    return Uint8Array.from(byteText, character => character.charCodeAt(0));
  }
}

Object.assign(globalThis, {TextEncoder: Utf8TextEncoder});
