import { loadAhead, reviewWeek, slippingTasks, WEEK_DAYS } from "@hourfern/core/review";
import { addDays } from "@hourfern/core/time";
import { useState, type ReactElement } from "react";

import { Screen } from "@/components/Screen";
import { usePlanView } from "@/lib/use-plan-view";

import { Balance } from "./Balance";
import { HoursChart } from "./HoursChart";
import { MissedDeadlines } from "./MissedDeadlines";
import { SlippingTasks } from "./SlippingTasks";
import { WeekFigures } from "./WeekFigures";
import { WeeksAhead } from "./WeeksAhead";
import { WeekStepper } from "./WeekStepper";

function ReviewContent(): ReactElement {
  const view = usePlanView();
  const [weeksBack, setWeeksBack] = useState(0);
  const week = reviewWeek(
    view.records,
    addDays(view.outlook.today, -weeksBack * WEEK_DAYS),
    view.now,
  );
  return (
    <>
      <WeekStepper week={week} weeksBack={weeksBack} onChange={setWeeksBack} />
      <WeekFigures week={week} />
      <HoursChart week={week} />
      <Balance week={week} />
      <MissedDeadlines tasks={week.deadlines.missed} />
      <WeeksAhead loads={loadAhead(view)} />
      <SlippingTasks slipping={slippingTasks(view.records)} />
    </>
  );
}

export function ReviewScreen(): ReactElement {
  return (
    <Screen title="Week in review" back="/">
      <ReviewContent />
    </Screen>
  );
}
