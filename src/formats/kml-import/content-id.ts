/** Returns the id of a record that has none, from the values that identify it. */
export type CreateContentId = (...values: (string | number)[]) => string;

const UUID_VERSION_INDEX = 14;

/** The ids of records that were made on a phone are random, which is version 4. */
export function isContentId(id: string): boolean {
  return id[UUID_VERSION_INDEX] !== '4';
}

/**
 * Equal values give equal ids in every file, so a repeated import adds nothing. Within one file,
 * each repetition of the same values gets its own id.
 */
export function createContentIdFactory(): CreateContentId {
  const countsById = new Map<string, number>();
  return (...values) => {
    const id = hashToUuid(values.join('\n'));
    const count = countsById.get(id) ?? 0;
    countsById.set(id, count + 1);
    return count === 0 ? id : hashToUuid(`${id}\n${count}`);
  };
}

/**
 * Returns a version 8 UUID from a 128-bit multiplicative hash. It is not cryptographic: SHA-1, as
 * in version 5, takes six times as long without a JIT. Changing it changes every imported id.
 */
export function hashToUuid(text: string): string {
  let [a, b, c, d] = [0x6a09e667, 0xbb67ae85, 0x3c6ef372, 0xa54ff53a];
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    a = Math.imul(a ^ code, 0x9e3779b1) ^ (b >>> 15);
    b = Math.imul(b ^ code, 0x85ebca77) ^ (c >>> 13);
    c = Math.imul(c ^ code, 0xc2b2ae3d) ^ (d >>> 16);
    d = Math.imul(d ^ code, 0x27d4eb2f) ^ (a >>> 14);
  }
  const hex = [a, b, c, d].map((lane) => (lane >>> 0).toString(16).padStart(8, '0')).join('');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
}
