// The logo on a square of 100: a fern whose curl is a dial, with a leaflet at each hour. The app
// draws these paths, and its icons are made from them.

type Point = readonly [x: number, y: number];

const CENTRE: Point = [53, 42];
/** The stem becomes the curl at nine o'clock, and winds inward for this many hours. */
const CURL_HOURS = 10.4;

function towards([x, y]: Point, hour: number, distance: number): Point {
  const angle = (hour * Math.PI) / 6;
  return [x + distance * Math.sin(angle), y - distance * Math.cos(angle)];
}

const pair = (point: Point): string => point.map((value) => value.toFixed(2)).join(" ");

const onCurl = (hours: number): Point => towards(CENTRE, 9 + hours, 28 - 0.075 * hours ** 2);

function leaflet(base: Point, hour: number, length: number): string {
  const bulge = (side: number): string => pair(towards(base, hour + side * 1.15, length * 0.68));
  return `M${pair(base)}Q${bulge(-1)} ${pair(towards(base, hour, length))}Q${bulge(1)} ${pair(base)}Z`;
}

const curl = Array.from({ length: 121 }, (_, step) => pair(onCurl((step / 120) * CURL_HOURS)));
const PIVOT: Point = [52, 40];
const hands = [towards(PIVOT, 12, 14), PIVOT, towards(PIVOT, 3.8, 11)].map(pair);

export const LOGO_STROKE_WIDTH = 5.5;

export const LOGO_LINES = `M33 95C27 80 25 62 ${curl.join("L")}M${hands.join("L")}`;

export const LOGO_LEAVES = [
  leaflet([29.6, 85], 9.9, 23),
  leaflet([26.8, 71], 10.1, 22),
  leaflet([25.4, 56.5], 10.3, 20),
  leaflet([30.5, 88], 2.5, 26),
  leaflet([27.8, 77], 2.3, 21),
  ...Array.from({ length: 8 }, (_, hour) =>
    leaflet(onCurl(hour), 10.4 + hour * 1.06, 19 - hour * 0.8),
  ),
].join("");
