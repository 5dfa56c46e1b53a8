import type { AgendaEntry } from "@hourfern/core/agenda";
import type { ReactNode } from "react";

import { AgendaRow } from "@/components/AgendaRow";
import { SectionHeading } from "@/components/SectionHeading";

import { AnimatedRow } from "./AnimatedRow";

interface AgendaSectionProps {
  title: string;
  aside?: ReactNode;
  entries: readonly AgendaEntry[];
}

export function AgendaSection({ title, aside, entries }: AgendaSectionProps): ReactNode {
  if (entries.length === 0) return null;
  return (
    <>
      <AnimatedRow>
        <SectionHeading title={title} aside={aside} />
      </AnimatedRow>
      {entries.map((entry) => (
        <AnimatedRow key={entry.key}>
          <AgendaRow entry={entry} />
        </AnimatedRow>
      ))}
    </>
  );
}
