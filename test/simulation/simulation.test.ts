import { openWorld, times, type World } from "../server/world";
import { runHistory } from "./history";

let server: World;
beforeAll(async () => void (server = await openWorld()));
afterAll(() => server.close());

it.each(times(15, (index) => index + 1))(
  "converges, loses no edit and falls silent in history %i",
  (seed) => expect(runHistory(server, seed)).resolves.toBeUndefined(),
);
