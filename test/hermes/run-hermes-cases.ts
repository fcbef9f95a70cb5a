// These imports must be first: other modules read these globals when they load.
import './install-text-encoder';
import '@app/services/native/install-text-decoder';

import {HERMES_CASES, type HermesCase} from './hermes-cases';

/** The standard output of the Hermes command-line VM. */
declare function print(text: string): void;

async function runCase({title, computeActual, expected}: HermesCase) {
  try {
    const actual = String(await computeActual());
    return actual === expected
      ? `PASS ${title}`
      : `FAIL ${title}: expected ${expected}, received ${actual}`;
  } catch (error) {
    return `FAIL ${title}: ${error instanceof Error ? error.stack : error}`;
  }
}

async function runAllCases() {
  for (const hermesCase of HERMES_CASES) {
    print(await runCase(hermesCase));
  }
  print('DONE');
}

void runAllCases();
