/** Numbers from 0 to 1 by Park and Miller's generator, after a hash so that neighbouring seeds differ at once. */
export function seededRandom(seed: number): () => number {
  let state = (Math.imul(seed, 0x9e3779b1) >>> 2) + 1;
  return () => (state = (state * 48271) % 0x7fffffff) / 0x7fffffff;
}
