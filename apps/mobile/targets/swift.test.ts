import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import { CONTEXTS } from "@hourfern/core/records";
import { shownBlockSchema } from "@hourfern/core/reminders";
import {
  TOP_TASKS,
  widgetEntrySchema,
  widgetSnapshotSchema,
  widgetTaskSchema,
  widgetTickSchema,
} from "@hourfern/core/widgets";
import { z } from "zod";

import { APP_SCHEME } from "@/widgets/names";

import { APP_GROUP_KEYS } from "../platform/widgets/app-group-keys";

registerDynamicLanguage({ swift });

const FOLDER = path.join(__dirname, "widget");
const FILES = readdirSync(FOLDER).filter((name) => name.endsWith(".swift"));

const read = (name: string): string => readFileSync(path.join(FOLDER, name), "utf8");
const treeOf = (source: string): SgNode => parse("swift", source).root();

/** The parser marks what it can't place as ERROR, and adds what it misses as an empty node. */
function faultsIn(node: SgNode): string[] {
  const isFault = node.kind() === "ERROR" || node.text() === "";
  return isFault ? [`line ${node.range().start.line + 1}`] : node.children().flatMap(faultsIn);
}

test.each(FILES)("%s is well-formed Swift", (name) => {
  expect(faultsIn(treeOf(read(name)))).toEqual([]);
});

test.each([
  ["a brace", /}\s*$/],
  ["a bracket", /\)(?=\n)/],
])("the syntax check notices that %s is missing", (_name, part) => {
  expect(faultsIn(treeOf(read("PlanProvider.swift").replace(part, "")))).not.toEqual([]);
});

const SCHEMAS = {
  ShownBlock: shownBlockSchema,
  WidgetTask: widgetTaskSchema,
  WidgetEntry: widgetEntrySchema,
  WidgetSnapshot: widgetSnapshotSchema,
  WidgetTick: widgetTickSchema,
};

function swiftTypeOf(schema: unknown): string | undefined {
  if (schema instanceof z.ZodArray) return `[${swiftTypeOf(schema.element)}]`;
  if (schema instanceof z.ZodNumber) return schema.format === "safeint" ? "Int" : "Double";
  if (schema instanceof z.ZodString) return "String";
  if (schema instanceof z.ZodBoolean) return "Bool";
  if (schema instanceof z.ZodEnum) return "TaskContext";
  return Object.entries(SCHEMAS).find(([, known]) => known === schema)?.[0];
}

function membersOf(type: string): string[] | undefined {
  return treeOf(read("Snapshot.swift"))
    .children()
    .find((node) => node.field("name")?.text() === type)
    ?.field("body")
    ?.children()
    .filter((member) => member.isNamed())
    .map((member) => member.text().replaceAll("`", ""));
}

test.each(Object.entries(SCHEMAS))(
  "%s has the same fields in Swift and TypeScript",
  (type, schema) => {
    const fields = Object.entries(schema.shape).map(
      ([name, field]) => `let ${name}: ${swiftTypeOf(field)}`,
    );
    expect(membersOf(type)).toEqual(fields);
  },
);

test("the widget knows every context", () => {
  expect(membersOf("TaskContext")).toEqual(CONTEXTS.map((context) => `case ${context}`));
});

test("the widget and the app agree on the app group's keys and the number of tasks", () => {
  for (const [name, key] of Object.entries(APP_GROUP_KEYS)) {
    expect(read("SharedStore.swift")).toContain(`let ${name}Key = "${key}"`);
  }
  expect(read("PlanProvider.swift")).toContain(`let topTasks = ${TOP_TASKS}\n`);
});

test("the widget's links open Today and the editor, and nothing else", () => {
  const links = FILES.flatMap((name) => read(name).match(/\w+:\/\/[^"]*/g) ?? []);
  expect(links).toEqual([`${APP_SCHEME}:///`, `${APP_SCHEME}:///editor`]);
});
