import { parseInput } from "../records";
import { serverAddressField } from "./server-address";

it.each([
  ["plan.example.com", "https://plan.example.com"],
  ["  HTTPS://plan.example.com/ ", "https://plan.example.com"],
  ["example.com:8443/hourfern/", "https://example.com:8443/hourfern"],
  ["localhost:3000", "http://localhost:3000"],
  ["192.168.1.20:3000", "http://192.168.1.20:3000"],
  ["https://nas.local", "https://nas.local"],
])("reads %p as %p", (typed, address) => {
  expect(parseInput(serverAddressField, typed)).toBe(address);
});

it.each([
  "",
  "my server",
  "me@example.com",
  "ftp://example.com",
  "example.com?x=1",
  "example.com:port",
])("refuses %p", (typed) => {
  expect(() => parseInput(serverAddressField, typed)).toThrow("Server address must look like");
});

it.each(["http://plan.example.com", "http://10.0.0.1.example.com"])(
  "refuses plain HTTP across the internet: %p",
  (typed) => {
    expect(() => parseInput(serverAddressField, typed)).toThrow("must start with https://");
  },
);
