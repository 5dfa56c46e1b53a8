"use no memo";
// Widgets are called as plain functions outside React, where the compiler's hooks would throw.

import type { Context } from "@hourfern/core/records";
import type { WidgetContent, WidgetTask } from "@hourfern/core/widgets";
import type { PropsWithChildren, ReactElement } from "react";
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
} from "react-native-android-widget";

import { CONTEXT_LABELS } from "@/lib/labels";
import type { Palette } from "@/theme";

import { APP_SCHEME, TICK_ACTION } from "./names";

export interface Themed {
  colors: Palette;
}

export interface WidgetProps extends Themed {
  content: WidgetContent;
  /** Too low for the full layout, as on a phone that is held sideways. */
  compact: boolean;
}

export const TOUCH_TARGET = 44;

export const CENTRED = { alignItems: "center", justifyContent: "center" } as const;

export function linkTo(path: "/" | "/editor"): ClickActionProps {
  return { clickAction: "OPEN_URI", clickActionData: { uri: `${APP_SCHEME}://${path}` } };
}

export function lineIcon(path: string, color: string): string {
  const stroke = `fill="none" stroke="${color}" stroke-width="1.6" stroke-linecap="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${path}" ${stroke}/></svg>`;
}

/** Android shows the widget as a picture, so `label` is all that a screen reader has of its text. */
export function WidgetCard({
  colors,
  label,
  children,
}: PropsWithChildren<Themed & { label: string }>): ReactElement {
  return (
    <FlexWidget
      {...linkTo("/")}
      accessibilityLabel={label}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: 6,
        borderRadius: 24,
        backgroundColor: colors.card,
      }}
    >
      {children}
    </FlexWidget>
  );
}

export function QuietText({ colors, text }: Themed & { text: string }): ReactElement {
  return <TextWidget text={text} maxLines={1} style={{ fontSize: 13, color: colors.quiet }} />;
}

export function ContextPill({ colors, context }: Themed & { context: Context }): ReactElement {
  return (
    <TextWidget
      text={CONTEXT_LABELS[context]}
      maxLines={1}
      style={{
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: 12,
        fontSize: 12,
        fontWeight: "600",
        color: colors[`${context}Ink`],
        backgroundColor: colors[`${context}Tint`],
      }}
    />
  );
}

export function Tick({ colors, task }: Themed & { task: WidgetTask }): ReactElement {
  return (
    <FlexWidget
      clickAction={TICK_ACTION}
      clickActionData={task.block}
      accessibilityLabel={`Mark ${task.title} done`}
      style={{ ...CENTRED, width: TOUCH_TARGET, height: "match_parent" }}
    >
      <FlexWidget
        style={{
          width: 22,
          height: 22,
          borderRadius: 11,
          borderWidth: 1.5,
          borderColor: colors.accent,
        }}
      />
    </FlexWidget>
  );
}

const SUN =
  "M16 12a4 4 0 1 1-8 0a4 4 0 1 1 8 0M12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.4 1.4M17.6 17.6L19 19M19 5l-1.4 1.4M6.4 17.6L5 19";

export const ALL_CLEAR = "All clear";

export function AllClear({ colors, compact }: Omit<WidgetProps, "content">): ReactElement {
  const size = compact ? 24 : 34;
  return (
    <FlexWidget style={{ ...CENTRED, flex: 1, height: 0, width: "match_parent" }}>
      <SvgWidget svg={lineIcon(SUN, colors.accent)} style={{ width: size, height: size }} />
      <TextWidget
        text={ALL_CLEAR}
        style={{ marginTop: 8, fontSize: 16, fontWeight: "700", color: colors.ink }}
      />
    </FlexWidget>
  );
}
