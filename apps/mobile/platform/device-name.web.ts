/** In this order, because an iPhone's user agent also contains "Mac", and Android's "Linux". */
const PLATFORM_NAMES = ["iPhone", "iPad", "Android", "Windows", "Mac", "Linux"];

export function getDeviceName(): string {
  const platformName = PLATFORM_NAMES.find((name) => navigator.userAgent.includes(name));
  return `Browser on ${platformName ?? "a computer"}`;
}
