import { defaultSettings } from "../records";
import { zoneToOffer } from "./zone-offer";

const inIndia = { ...defaultSettings("Asia/Kolkata"), onboarded: true };

test("another device zone is offered once", () => {
  expect(zoneToOffer(inIndia, "Asia/Tokyo", null)).toBe("Asia/Tokyo");
  expect(zoneToOffer(inIndia, "Asia/Tokyo", "Asia/Tokyo")).toBeNull();
  expect(zoneToOffer(inIndia, "Asia/Seoul", "Asia/Tokyo")).toBe("Asia/Seoul");
});

test.each(["Asia/Kolkata", "Asia/Calcutta", "Etc/Unknown"])(
  "%s is not offered in India",
  (zone) => {
    expect(zoneToOffer(inIndia, zone, null)).toBeNull();
  },
);

test("nothing is offered during onboarding", () => {
  expect(zoneToOffer({ ...inIndia, onboarded: false }, "Asia/Tokyo", null)).toBeNull();
});
