import { saveAppointment } from "@hourfern/core/busy";
import { draftOfLine } from "@hourfern/core/capture";
import type { Edit } from "@hourfern/core/records";
import { addTasks } from "@hourfern/core/tasks";
import { addDays, dateAt } from "@hourfern/core/time";

const LINES = [
  "Draft the invoice 1h30 by today 5pm !high *5",
  "Write grant report 3h by tomorrow 3pm !high *4",
  "Reply to the printer 20m *4",
  "Prepare the workshop 4h in 3 days !high",
  "File the VAT return 2h in 4 days *4",
  "Edit the catalogue 3h",
  "Update portfolio 3h !low *2",
  "Clear the inbox 30m every Friday !low",
  "Book the dentist 15m #private !high",
  "Plan the ski trip 1h #private",
  "Go for a run 45m every Wed and Sat #private",
  "Sort photos 2h #private !low",
  "Paint the hallway 4h #private",
];

const APPOINTMENTS = [
  { title: "Lunch with the studio", inDays: 0, start: "12:00", end: "13:00" },
  { title: "Team call", inDays: 2, start: "09:00", end: "10:00" },
];

/** A freelancer's week, counted from today. */
export const addSampleWeek: Edit = (records, context) => {
  const { timeZone } = records.settings;
  const today = dateAt(context.now, timeZone);
  const drafts = LINES.map((line) =>
    draftOfLine(line, { now: context.now, zone: timeZone, dateOrder: "dmy" }),
  );
  const appointments = APPOINTMENTS.flatMap(({ inDays, ...fields }) =>
    saveAppointment({ ...fields, date: addDays(today, inDays), repeat: null })(records, context),
  );
  return [...addTasks(drafts)(records, context), ...appointments];
};
