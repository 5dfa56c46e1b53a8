import { setImmediate } from "node:timers/promises";

import type { BackendAnswer, BackendRequest } from "@/services/backend";

import type { Client } from "../sync/client";
import { opsIn } from "../sync/link";
import type { Dice } from "./dice";
import type { Ledger } from "./ledger";

const MAX_MESSAGES_TO_SETTLE = 400;

interface Message {
  label: string;
  arrive: () => unknown;
  lose: () => void;
}

/** The calls and answers that are under way. None moves until the simulation says so. */
export class Wire {
  pushes = 0;
  private readonly underWay: Message[] = [];
  private readonly dice: Dice;
  private readonly ledger: Ledger;

  constructor(dice: Dice, ledger: Ledger) {
    this.dice = dice;
    this.ledger = ledger;
  }

  /** Gives the function that cuts the client off. What it has already sent may still arrive. */
  attach(name: string, client: Client): () => void {
    let isAttached = true;
    const carry = (
      request: BackendRequest,
      deliver: () => Promise<BackendAnswer>,
    ): Promise<BackendAnswer> =>
      new Promise((resolve) => {
        if (!isAttached) return;
        const ops = opsIn(request);
        const label = `${name}'s ${ops.length > 0 ? `push of ${ops.map(({ kind }) => kind).join()}` : "call"}`;
        const reachServer =
          ops.length > 0 ? this.ledger.watchPush(name, client, ops, deliver) : deliver;
        const answer = (result: BackendAnswer): unknown => isAttached && resolve(result);
        const straggler = { label: `${label}, late`, arrive: reachServer, lose: () => undefined };
        this.pushes += Math.sign(ops.length);

        const lose = (): void => {
          if (ops.length > 0 && this.dice.oneIn(3)) this.underWay.push(straggler);
          answer("timeout");
        };
        const arrive = async (): Promise<void> => {
          const result = await reachServer();
          this.underWay.push({
            label: `the answer to ${label}`,
            arrive: () => answer(result),
            lose,
          });
        };
        this.underWay.push({ label, arrive, lose });
      });
    client.link.carry = carry;
    return () => (isAttached = false);
  }

  /** Moves one message on, or loses it. False when none is under way. */
  async step({ lossy }: { lossy: boolean }): Promise<boolean> {
    await setImmediate();
    const [message] = this.underWay.splice(this.dice.below(this.underWay.length || 1), 1);
    if (!message) return false;
    const isLost = lossy && this.dice.oneIn(10);
    this.ledger.note(`  ${isLost ? "lost" : "delivered"} ${message.label}`);
    await (isLost ? message.lose() : message.arrive());
    await setImmediate();
    return true;
  }

  /** Lets every call that is under way time out. */
  async abandon(): Promise<void> {
    for (await setImmediate(); this.underWay.length > 0; await setImmediate()) {
      for (const message of this.underWay.splice(0)) message.lose();
    }
  }

  async settle(): Promise<void> {
    for (let moved = 0; await this.step({ lossy: false }); moved++) {
      if (moved > MAX_MESSAGES_TO_SETTLE) throw new Error("The traffic does not stop");
    }
  }
}
