import { horizonAgenda } from "@hourfern/core/agenda";
import type { ReactElement } from "react";

import { useLayout } from "@/lib/use-layout";
import { usePlanView } from "@/lib/use-plan-view";

import { UpcomingList } from "./UpcomingList";
import { UpcomingWeeks } from "./UpcomingWeeks";

export function UpcomingScreen(): ReactElement {
  const view = usePlanView();
  const days = horizonAgenda(view);
  return useLayout() === "phone" ? (
    <UpcomingList view={view} days={days} />
  ) : (
    <UpcomingWeeks view={view} days={days} />
  );
}
