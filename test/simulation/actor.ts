import { restorePatch, type BackupContents } from "@hourfern/core/backup";
import type { Edit } from "@hourfern/core/records";
import { undoEdit } from "@hourfern/core/undo";

import type { Client } from "../sync/client";
import type { Household } from "../sync/household";
import { faithfully } from "../sync/link";
import type { Ledger } from "./ledger";
import type { Wire } from "./wire";

export interface Stage {
  home: Household;
  ledger: Ledger;
  wire: Wire;
}

/** One device of a history, through all its restarts. */
export class Actor {
  readonly name: string;
  client: Client;
  private readonly stage: Stage;
  private stops: (() => void)[] = [];
  private takeBack: Edit | undefined;

  constructor(name: string, client: Client, stage: Stage) {
    this.name = name;
    this.client = client;
    this.stage = stage;
    this.run();
  }

  private run(): void {
    this.stops = [this.stage.wire.attach(this.name, this.client), this.client.account.start()];
  }

  /** Ends the app wherever its sync has got to. */
  async kill(): Promise<void> {
    for (const stop of this.stops.splice(0)) stop();
    this.takeBack = undefined;
    await this.stage.home.close(this.client);
  }

  async wake(): Promise<void> {
    if (this.stops.length > 0) return;
    const { hardware, link } = this.client;
    this.client = await this.stage.home.launch(hardware);
    this.client.setOnline(link.up);
    this.run();
  }

  edit(edit: Edit): void {
    const before = this.client.state();
    const { changes } = this.client.engine.edit(edit);
    this.stage.ledger.record(this.name, before, changes);
    this.takeBack = undoEdit(before.records, changes);
  }

  undo(): void {
    if (this.takeBack) this.edit(this.takeBack);
    this.forgetUndo();
  }

  forgetUndo(): void {
    this.takeBack = undefined;
  }

  restore(backup: BackupContents): void {
    const before = this.client.state();
    this.client.engine.transact((data, moment) => {
      const patch = restorePatch(data, backup, moment);
      this.stage.ledger.record(this.name, before, patch.changes ?? []);
      return patch;
    }, "edit");
    this.forgetUndo();
  }

  async signIn(): Promise<void> {
    const { link, account, state, setOnline } = this.client;
    setOnline(true);
    if (state().local.sync.signedIn) return;
    const admission = await this.stage.home.admission();
    const { carry } = link;
    link.carry = faithfully;
    const joining = account.signIn.join(admission);
    link.carry = carry;
    await joining;
  }
}
