import { InputError } from "@hourfern/core/records";

import { editsFor } from "./additions.mjs";
import { readInputFile } from "./input-file.mjs";
import { readOptions } from "./options.mjs";
import { replay } from "./replay.mjs";

async function reportingRefusal(step: () => Promise<void>): Promise<void> {
  try {
    await step();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}

await reportingRefusal(async () => {
  const { exportNames, additions } = readOptions(process.argv.slice(2));
  const edits = editsFor(additions);
  for (const name of exportNames) {
    await reportingRefusal(async () => {
      console.log(JSON.stringify(await replay(readInputFile(name), edits)));
    });
  }
});
