import { startStack } from "../../server/stack";

/** Serves the release build from the real server, unless HOURFERN_URL names a running app. */
export default async function globalSetup(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.HOURFERN_URL) return undefined;
  const { url, stop } = await startStack();
  process.env.HOURFERN_URL = url;
  return stop;
}
