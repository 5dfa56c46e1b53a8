import { networkInterfaces } from "node:os";

import type { Mail } from "@hourfern/api/mail/mailer";

const LABEL_WIDTH = 15;

interface Running {
  appPort: number;
  apiPort: number;
  storage: string;
}

function row(label: string, text: string): string {
  return `  ${label}`.padEnd(LABEL_WIDTH) + text.replaceAll("\n", `\n${" ".repeat(LABEL_WIDTH)}`);
}

function phoneAdvice(appPort: number): string {
  const network = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!network) return "connect this computer to the phone's network, and start again";
  const host = `${network.address}:${appPort}`;
  return `exp://${host} in Expo Go, or http://${host} in its browser,\non the same network as this computer`;
}

export function printWelcome({ appPort, apiPort, storage }: Running): void {
  const address = `http://localhost:${appPort}`;
  const rows = [
    row("On a phone", phoneAdvice(appPort)),
    row("Sample week", `${address}/?sample-week, or from the phone's dev menu`),
    row("Sign-in", "use any email address, and its code is printed here"),
    row("API", `http://localhost:${apiPort}`),
    row("Accounts", storage),
  ];
  console.log(`\nHourfern is running. Open ${address}\n\n${rows.join("\n")}\n\nCtrl+C stops it.\n`);
}

export function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, "  ")}\n`);
}
