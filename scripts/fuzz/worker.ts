/** The child process of the fuzzer. It replies to each input with its outcome and crashes on a defect. */
import { checkInput, type FuzzInput } from './check-input';

/** The heap limit does not count typed arrays, so the peak of the whole process is checked too. */
const MAXIMUM_RESIDENT_KB = 1024 * 1024;

process.on('message', async (input: FuzzInput) => {
  const outcome = await checkInput(input);
  const { maxRSS } = process.resourceUsage();
  if (maxRSS > MAXIMUM_RESIDENT_KB) throw new Error(`maxRSS ${maxRSS} KB exceeds ${MAXIMUM_RESIDENT_KB} KB`);
  process.send?.(outcome);
});
