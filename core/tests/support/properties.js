import fc from "fast-check";

const SEED = 20270106;

/** `forAll(...arbitraries, check)`, with a fixed seed so that a failure repeats. */
export const forAll = (...parts) => fc.assert(fc.property(...parts), { seed: SEED, numRuns: 500 });
