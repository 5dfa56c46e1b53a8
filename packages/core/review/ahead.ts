import { horizonAgenda, type PlanView } from "../agenda";
import { CONTEXTS, type Context } from "../records";

export interface LoadAhead {
  context: Context;
  plannedMin: number;
  /** Window time in the next two weeks that no appointment takes. */
  availableMin: number;
  /** Work that found no room in them. */
  unscheduledMin: number;
}

export function loadAhead(view: PlanView): LoadAhead[] {
  const loads = horizonAgenda(view).map((day) => day.load);
  return CONTEXTS.map((context) => {
    const plannedMin = loads.reduce((sum, load) => sum + load.planned[context], 0);
    const freeMin = loads.reduce((sum, load) => sum + load.free[context], 0);
    const unscheduledMin = view.outlook.unscheduled
      .filter(({ taskId }) => view.records.task.get(taskId)?.context === context)
      .reduce((sum, { minutes }) => sum + minutes, 0);
    return { context, plannedMin, availableMin: plannedMin + freeMin, unscheduledMin };
  });
}
