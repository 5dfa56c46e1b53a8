/** The names by which each field's column is known, likeliest first, as `plainWord` spells them. */
const NAMES = {
  title:
    "title subject task taskname tasktitle name summary content todo tasks item what betreff aufgabe titel objet titre tache asunto tarea titulo",
  notes:
    "notes note description details body comments comment notizen beschreibung remarques notas descripcion",
  deadline:
    "deadline duedate due dueon dueat dueby enddate date falligam fallig falligkeit falligkeitsdatum frist datum echeance fechadevencimiento vencimiento",
  deadlineTime: "duetime deadlinetime uhrzeit",
  notBefore: "earlieststart notbefore startdate start beginntam beginn debut fechadeinicio",
  durationMin:
    "duration durationmin durationminutes durationhours totalwork estimate estimatedduration estimatedtime timeestimate estimatedminutes estimatedhours minutes mins hours effort dauer gesamtaufwand aufwand duree travailtotal duracion trabajototal",
  priority: "priority prio prioritat priorite prioridad",
  importance: "importance wichtigkeit importancia",
  context: "context category categories area kontext kategorie kategorien categorias",
  repeat: "repeat repeats recurrence wiederholung",
  splittable: "splittable",
  status: "status state etat statut estado",
  done: "done completed complete finished datecompleted completedat completeddate erledigt erledigtam",
};

export type ColumnField = keyof typeof NAMES;

/** The index of the column that holds each field. */
export type Columns = Partial<Record<ColumnField, number>>;

const COLUMN_FIELDS = Object.keys(NAMES) as ColumnField[];

const KNOWN_NAMES = new Set(Object.values(NAMES).flatMap((names) => names.split(" ")));
const STATUS_WORDS = ["todo", ...NAMES.done.split(" ")];

/** A name or keyword without case, accents, punctuation or a unit in brackets. */
export function plainWord(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[([][^([]{0,20}[)\]]|[^a-z\d]/g, "");
}

/** Whether `name` identifies a header row. Status words also occur in data rows, after column 0. */
export function isKnownColumn(name: string, columnIndex: number): boolean {
  const word = plainWord(name);
  return KNOWN_NAMES.has(word) && (columnIndex === 0 || !STATUS_WORDS.includes(word));
}

export function matchColumns(header: readonly string[]): Columns {
  const words = header.map(plainWord);
  const columns: Columns = {};
  for (const field of COLUMN_FIELDS) {
    const name = NAMES[field].split(" ").find((known) => words.includes(known));
    if (name !== undefined) columns[field] = words.indexOf(name);
  }
  const { notes, ...others } = columns;
  const describesTasks = columns.title === undefined && notes === words.indexOf("description");
  return describesTasks ? { ...others, title: notes } : columns;
}
