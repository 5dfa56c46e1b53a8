import { z } from "zod";

import { listedFields, textField } from "./fields";

export const deviceEndpointSchema = z.object({
  ...listedFields,
  platform: z.enum(["ios", "android"], "platform must be ios or android"),
  /** Empty where the phone gives none without a push vendor. */
  pushToken: textField("pushToken", 512),
  endpointRef: textField("endpointRef", 128),
});
export type DeviceEndpoint = z.infer<typeof deviceEndpointSchema>;
