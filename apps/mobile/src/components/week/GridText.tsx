import type { ComponentProps, ReactNode } from "react";

import { textSizes } from "@/theme";

import { AppText } from "../AppText";

const [fontSize, lineHeight] = textSizes.caption;

/** Part of the drawing, so it keeps its size. The list of windows says the same in text that grows. */
export function GridText(props: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText allowFontScaling={false} {...props} style={[{ fontSize, lineHeight }, props.style]} />
  );
}
