import { parseArgs } from "node:util";

import { openWorld } from "../server/world";
import { runHistory } from "./history";

const { values } = parseArgs({
  options: { from: { type: "string", default: "1" }, count: { type: "string", default: "10000" } },
});
const [from, count] = [Number(values.from), Number(values.count)];
if (![from, count].every(Number.isInteger))
  throw new Error("--from and --count must be whole numbers");

const server = await openWorld();
let failed = 0;
for (let seed = from; seed < from + count; seed++) {
  await runHistory(server, seed).catch((error: Error) => {
    failed++;
    const [headline] = (error.cause as Error).message.split("\n");
    console.error(count === 1 ? error : `History ${seed}: ${headline}`);
  });
}
await server.close();

console.log(`${count} histories, ${failed} failed, in ${Math.round(process.uptime())} s`);
if (failed > 0 && count > 1)
  console.log("For a history's story: npm run simulate -- --from SEED --count 1");
process.exitCode = Math.sign(failed);
