/** By way of its digits, since Hermes has converted BigInts of 2⁶³ and over wrongly. */
export function toNumber(whole: bigint): number {
  return Number(String(whole));
}
