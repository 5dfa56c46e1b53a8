import { readConfig } from "./config";

const SETTINGS = {
  DATABASE_URL: "postgres://hourfern:secret@db/hourfern",
  SMTP_URL: "smtps://user:secret@mail.example.com",
  MAIL_FROM: "Hourfern <hello@example.com>",
  PORT: "3000",
};

it("runs from four settings, and then trusts no proxy", () => {
  expect(readConfig(SETTINGS)).toEqual({
    ...SETTINGS,
    PORT: 3000,
    LISTEN_ADDRESS: "0.0.0.0",
    TRUST_PROXY: [],
  });
});

it("names every missing setting at once", () => {
  expect(() => readConfig({ MAIL_FROM: " " })).toThrow(
    "DATABASE_URL is not set; SMTP_URL is not set; MAIL_FROM is not set; PORT is not set",
  );
});

it.each([
  ["DATABASE_URL", "mysql://db"],
  ["SMTP_URL", "mail.example.com:587"],
  ["MAIL_FROM", "Hourfern"],
  ["PORT", "http"],
  ["PORT", "70000"],
  ["TRUST_PROXY", "true"],
  ["TRUST_PROXY", "1"],
])("refuses %s=%s by name", (name, value) => {
  expect(() => readConfig({ ...SETTINGS, [name]: value })).toThrow(new RegExp(`^${name} must`));
});

it("reads a list of proxies", () => {
  const { TRUST_PROXY } = readConfig({ ...SETTINGS, TRUST_PROXY: "loopback, 10.0.0.0/8,::1" });
  expect(TRUST_PROXY).toEqual(["loopback", "10.0.0.0/8", "::1"]);
});
