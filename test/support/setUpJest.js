import fc from 'fast-check';
import { installTestClock } from './clock.js';

installTestClock();
fc.configureGlobal({ seed: 20270108, numRuns: 200 });

// This is what `jest.setTimeout` does. jest-light-runner lacks that function.
globalThis[Symbol.for('TEST_TIMEOUT_SYMBOL')] = 300000;
