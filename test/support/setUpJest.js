import fc from 'fast-check';

fc.configureGlobal({ seed: 20270108, numRuns: 200 });

// This is what `jest.setTimeout` does. jest-light-runner lacks that function.
globalThis[Symbol.for('TEST_TIMEOUT_SYMBOL')] = 300000;
