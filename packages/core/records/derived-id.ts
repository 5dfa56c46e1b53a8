const BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, "0"));

/** The low 16 bits as four digits. */
const hex = (bits: number): string => `${BYTES[(bits >>> 8) & 0xff]}${BYTES[bits & 0xff]}`;

function mix(lane: number, other: number): number {
  const once = Math.imul(lane ^ (other >>> 15), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13) ^ other, 0xc2b2ae35);
  return twice ^ (twice >>> 16);
}

/**
 * The same UUID (version 8) for the same name on every device. Version 5 would do the same, but
 * its SHA-1 costs more than the rest of a replan.
 */
export function derivedId(name: string): string {
  let a = 0x6a09e667;
  let b = 0x3c6ef372;
  let c = 0x510e527f;
  let d = 0x1f83d9ab;
  for (let index = 0; index < name.length; index++) {
    a = Math.imul(a ^ name.charCodeAt(index), 0x9e3779b1) ^ (d >>> 15);
    b = Math.imul(b ^ a, 0x85ebca77) ^ (a >>> 13);
    c = Math.imul(c ^ b, 0xc2b2ae3d) ^ (b >>> 16);
    d = Math.imul(d ^ c, 0x27d4eb2f) ^ (c >>> 14);
  }
  a = mix(a, d);
  b = mix(b, a);
  c = mix(c, b);
  d = mix(d, c);
  const version = hex((b & 0x0fff) | 0x8000);
  const variant = hex(((c >>> 16) & 0x3fff) | 0x8000);
  return `${hex(a >>> 16)}${hex(a)}-${hex(b >>> 16)}-${version}-${variant}-${hex(c)}${hex(d >>> 16)}${hex(d)}`;
}
