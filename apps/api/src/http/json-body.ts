import type { App } from "./route";

/** Many clients label every request as JSON, so an empty body counts as none. */
export function acceptJson(app: App): void {
  const parseJson = app.getDefaultJsonParser("remove", "remove");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => {
      if (text === "") done(null, undefined);
      else void parseJson(request, text, done);
    },
  );
}
