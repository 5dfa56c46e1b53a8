import { draftOfLine } from "@hourfern/core/capture";
import { dateOrderOf } from "@hourfern/core/date-order";
import { importCalendar, readCalendar } from "@hourfern/core/ical";
import { importTasks, previewImport, readTaskFile, usualDefaults } from "@hourfern/core/imports";
import { InputError, type Edit } from "@hourfern/core/records";
import { finish } from "@hourfern/core/steps";
import { addTasks } from "@hourfern/core/tasks";
import type { TextFile } from "@hourfern/core/text";

import { naming } from "./input-file.mjs";
import type { Additions } from "./options.mjs";

function fromCalendar(file: TextFile): Edit {
  return (records, context) => {
    const reading = finish(readCalendar(file, records.settings.timeZone, context.now));
    for (const warning of reading.warnings) console.error(`${file.name}: ${warning}`);
    return importCalendar(reading)(records, context);
  };
}

function fromTaskFile({ name, text }: TextFile, dateOrder: Additions["dateOrder"]): Edit {
  return (records, context) => {
    const file = finish(readTaskFile(text));
    const { question, tasks, skipped } = finish(
      previewImport(file, { dateOrder }, records, context),
    );
    if (question) {
      const hint = question.about === "dateOrder" ? " Pass --date-order dmy or mdy." : "";
      throw new InputError(question.message + hint);
    }
    for (const { place, reason } of skipped) console.error(`${name}: ${place} skipped: ${reason}`);
    for (const { place, remarks } of tasks) {
      for (const remark of remarks) console.error(`${name}: ${place}: ${remark}`);
    }
    return importTasks(tasks, usualDefaults(file))(records, context);
  };
}

function fromLine(line: string, chosenOrder: Additions["dateOrder"]): Edit {
  return (records, context) => {
    const dateOrder = chosenOrder ?? dateOrderOf();
    const zone = records.settings.timeZone;
    return addTasks([draftOfLine(line, { now: context.now, zone, dateOrder })])(records, context);
  };
}

function named(source: string, edit: Edit): Edit {
  return (records, context) => naming(source, () => edit(records, context));
}

export function editsFor({ calendars, taskFiles, lines, dateOrder }: Additions): Edit[] {
  return [
    ...calendars.map((file) => named(file.name, fromCalendar(file))),
    ...taskFiles.map((file) => named(file.name, fromTaskFile(file, dateOrder))),
    ...lines.map((line) => named(`--add "${line}"`, fromLine(line, dateOrder))),
  ];
}
