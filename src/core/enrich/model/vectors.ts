/** A direction in `DIMENSIONS` dimensions. All have the same length, apart from that of an empty text. */
export type Vector = Int8Array;

export const DIMENSIONS = 256;
/** A byte then holds five standard deviations. */
const LENGTH = 400;

export function toVector(sum: Float64Array): Vector {
  const scale = LENGTH / (Math.sqrt(sum.reduce((total, value) => total + value * value, 0)) || 1);
  return new Int8Array(sum.map((value) => Math.max(-127, Math.min(127, Math.round(value * scale)))));
}

export function cosine(a: Vector, b: Vector): number {
  let sum = 0;
  for (let at = 0; at < DIMENSIONS; at++) sum += (a[at] ?? 0) * (b[at] ?? 0);
  return sum / LENGTH ** 2;
}

function sumOf(vectors: readonly Vector[]): Float64Array {
  const sum = new Float64Array(DIMENSIONS);
  for (const vector of vectors) {
    for (let at = 0; at < DIMENSIONS; at++) sum[at] = (sum[at] ?? 0) + (vector[at] ?? 0);
  }
  return sum;
}

const CENTRING_CAUTION = 10;

/** Takes away what these vectors have in common, and less of it when they are few. */
export function centring(vectors: readonly Vector[]): (vector: Vector) => Vector {
  const common = sumOf(vectors).map((value) => value / (vectors.length + CENTRING_CAUTION));
  return (vector) => toVector(common.map((value, at) => (vector[at] ?? 0) - value));
}

export const SIGNATURE_BYTES = DIMENSIONS / 8;

/** A bit for each dimension: whether it is positive. */
export function signatureOf(vector: Vector): Uint8Array {
  return new Uint8Array(SIGNATURE_BYTES).map((_, byte) =>
    vector
      .subarray(8 * byte, 8 * byte + 8)
      .reduce((bits, value, bit) => bits | (Number(value > 0) << bit), 0),
  );
}
