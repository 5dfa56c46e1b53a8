import { previewRestore, readBackup, restorePatch, toBackup } from "@hourfern/core/backup";
import { saveAppointment } from "@hourfern/core/busy";
import {
  changeSettings,
  EMPTY_TASK_DRAFT,
  live,
  repeatRuleSchema,
  type Task,
} from "@hourfern/core/records";
import { addTasks, deleteTask, finishBlock, finishTask, releaseBlock } from "@hourfern/core/tasks";
import { HOUR_MS } from "@hourfern/core/time";
import { aTask, recordsOf, windowsOn } from "@test/support/builders";
import { openDevice, type Device } from "@test/support/device";
import fc from "fast-check";

const serializeBackup = ({ state, services }: Device) =>
  JSON.stringify(toBackup(state().records, services.clock.now()));

function restore({ engine }: Device, text: string): void {
  engine.transact((data, moment) => restorePatch(data, readBackup(text), moment), "edit");
}

const tasksOf = (device: Device) => live(device.state().records.task);
const deviceWith = (...tasks: Task[]) => openDevice({ records: recordsOf({ tasks }) });

/** An export without what saving stamps anew, and in a fixed order. */
function contentOf(text: string): unknown {
  return JSON.parse(text, (key, value) => {
    if (key === "updatedAt" || key === "planVersion") return undefined;
    return value?.[0]?.id ? value.sort((a: Task, b: Task) => a.id.localeCompare(b.id)) : value;
  });
}

test("export and then restore gives the same data", async () => {
  const draft = fc.record({
    title: fc.string({ unit: "grapheme", maxLength: 8 }).map((text) => `T${text}.`),
    notes: fc.string({ unit: "binary" }),
    context: fc.constantFrom("work" as const, "private" as const),
    durationMin: fc.integer({ min: 1, max: 96 }).map((steps) => steps * 5),
    splittable: fc.boolean(),
    repeat: fc.constantFrom(null, null, null, repeatRuleSchema.parse({ unit: "day", interval: 3 })),
  });
  const action = fc.tuple(fc.constantFrom(finishBlock, releaseBlock), fc.nat(30));
  await fc.assert(
    fc.asyncProperty(
      fc.array(draft, { minLength: 1 }),
      fc.array(action),
      async (drafts, actions) => {
        const used = await deviceWith();
        used.engine.edit(addTasks(drafts.map((fields) => ({ ...EMPTY_TASK_DRAFT, ...fields }))));
        used.engine.edit(changeSettings({ breakMin: 5 }));
        used.engine.edit(
          saveAppointment({
            title: "Call",
            date: "2027-01-13",
            start: "09:00",
            end: "10:00",
            repeat: null,
          }),
        );
        for (const [act, hours] of actions) {
          const [block] = used.state().records.plan.blocks;
          if (block) used.engine.edit(act(block.id));
          used.doubles.clock.advance(hours * HOUR_MS);
          await used.engine.refresh();
        }
        const empty = await openDevice({ services: { clock: used.doubles.clock } });
        restore(empty, serializeBackup(used));
        expect(contentOf(serializeBackup(empty))).toEqual(contentOf(serializeBackup(used)));
      },
    ),
    { seed: 4, numRuns: 30 },
  );
});

test("a task deleted since comes back once, under a new id, with its history and links", async () => {
  const first = aTask({ title: "Write", durationMin: 480, splittable: true });
  const device = await deviceWith(first, aTask({ title: "Send", afterTaskIds: [first.id] }));
  device.engine.edit(finishBlock(device.state().records.plan.blocks[0]?.id ?? ""));
  const saved = serializeBackup(device);
  device.engine.edit(deleteTask(first.id));

  restore(device, saved);
  restore(device, saved);

  const [send, write] = tasksOf(device);
  expect(tasksOf(device).map(({ title }) => title)).toEqual(["Send", "Write"]);
  expect(write?.id).not.toBe(first.id);
  expect(send?.afterTaskIds).toEqual([write?.id]);
  const history = live(device.state().records.planBlock).filter(
    ({ taskId }) => taskId === write?.id,
  );
  expect(history).toMatchObject([{ state: "done" }]);
});

test("a task finished since is open again, and one added since stays", async () => {
  const task = aTask();
  const device = await deviceWith(task);
  const saved = serializeBackup(device);
  device.engine.edit(finishTask(task.id));
  device.engine.edit(addTasks([{ ...EMPTY_TASK_DRAFT, title: "Newer" }]));
  expect(previewRestore(device.state().records, readBackup(saved))).toEqual({
    added: 0,
    reverted: 1,
  });

  restore(device, saved);

  expect(tasksOf(device)).toMatchObject([{ id: task.id, status: "open" }, { title: "Newer" }]);
  expect(device.state().records.plan.blocks).toHaveLength(2);
});

test("the export's windows replace the device's, so that none overlap", async () => {
  const windows = windowsOn([1], "08:00", "12:00", "work");
  const device = await deviceWith();
  restore(device, JSON.stringify(toBackup(recordsOf({ windows }), 0)));
  expect(live(device.state().records.timeWindow)).toEqual(windows);
});
