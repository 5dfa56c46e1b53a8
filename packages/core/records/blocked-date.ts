import { z } from "zod";

import { dateField, listedFields, MAX_TITLE_LENGTH, textField } from "./fields";

export const blockedDateSchema = z.object({
  ...listedFields,
  date: dateField("Date"),
  reason: z.enum(["holiday", "manual"], "Reason must be holiday or manual"),
  label: textField("Label", MAX_TITLE_LENGTH),
});
