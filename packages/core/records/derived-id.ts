const hex = (lane: number): string => (lane >>> 0).toString(16).padStart(8, "0");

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
  const middle = hex((b & 0xffff0fff) | 0x8000);
  const variant = hex((c & 0x3fffffff) | 0x80000000);
  return `${hex(a)}-${middle.slice(0, 4)}-${middle.slice(4)}-${variant.slice(0, 4)}-${variant.slice(4)}${hex(d)}`;
}
