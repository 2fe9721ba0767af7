import type {Ports} from '../../dev/ports';

const {TALLYPOT_TEST_PORTS} = process.env;
if (!TALLYPOT_TEST_PORTS) {
  throw new Error(
    'TALLYPOT_TEST_PORTS is not set: start this test through test/runner/runTests.ts.',
  );
}

/** The ports of the stack that the test runner started. */
export const ports: Ports = JSON.parse(TALLYPOT_TEST_PORTS);
