import { todayAgenda } from "@hourfern/core/agenda";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { AddButton } from "@/components/AddButton";
import { IconButton } from "@/components/IconButton";
import { OfflineBanner } from "@/components/OfflineBanner";
import { ReminderOffer } from "@/components/ReminderOffer";
import { Screen } from "@/components/Screen";
import { dayOffName } from "@/lib/day-text";
import { useFormat } from "@/lib/use-format";
import { usePlanView } from "@/lib/use-plan-view";

import { AgendaSection } from "./AgendaSection";
import { DayProgress } from "./DayProgress";
import { DeadlineOffer } from "./DeadlineOffer";
import { DoneSection } from "./DoneSection";
import { EarlierSection } from "./EarlierSection";
import { AnimatedRow, AnimatedRowGroup } from "./AnimatedRow";
import { NothingAhead } from "./NothingAhead";
import { NowCard } from "./NowCard";
import { PlanAnnouncement } from "./PlanAnnouncement";
import { UnscheduledLink } from "./UnscheduledLink";
import { WorkdayEnd } from "./WorkdayEnd";

export function TodayScreen(): ReactElement {
  const view = usePlanView();
  const format = useFormat();
  const agenda = todayAgenda(view);
  const { day, current } = agenda;
  return (
    <Screen
      title="Today"
      subtitle={[format.longDate(day.date), dayOffName(day)].filter(Boolean).join(" · ")}
      actions={
        <IconButton
          icon="stats-chart-outline"
          tone="accent"
          label="Week in review"
          onPress={() => router.push("/review")}
        />
      }
      floating={<AddButton />}
    >
      <OfflineBanner />
      <DayProgress agenda={agenda} />
      <AnimatedRowGroup>
        {current && (
          <AnimatedRow key={current.key}>
            <NowCard entry={current} now={view.now} />
          </AnimatedRow>
        )}
        <DeadlineOffer records={view.records} />
        <EarlierSection entries={agenda.earlier} />
        <AgendaSection title="Next" entries={agenda.next} />
        <NothingAhead agenda={agenda} />
        <UnscheduledLink count={agenda.withoutRoom} />
        <DoneSection entries={agenda.done} />
        <WorkdayEnd work={agenda.work} />
      </AnimatedRowGroup>
      <ReminderOffer />
      <PlanAnnouncement open={agenda.open} />
    </Screen>
  );
}
