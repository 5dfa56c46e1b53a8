import { horizonAgenda } from "@hourfern/core/agenda";
import type { ReactElement } from "react";

import { useLayout } from "@/lib/use-layout";
import { usePlanView } from "@/lib/use-plan-view";
import { useTextScale } from "@/lib/use-text-scale";

import { UpcomingList } from "./UpcomingList";
import { UpcomingWeeks } from "./UpcomingWeeks";

/** Larger text would not fit seven columns, and gets the list. */
const LARGEST_TIMELINE_TEXT = 1.3;

export function UpcomingScreen(): ReactElement {
  const view = usePlanView();
  const days = horizonAgenda(view);
  const layout = useLayout();
  const textScale = useTextScale();
  return layout === "phone" || textScale > LARGEST_TIMELINE_TEXT ? (
    <UpcomingList view={view} days={days} />
  ) : (
    <UpcomingWeeks view={view} days={days} />
  );
}
