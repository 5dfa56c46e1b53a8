import type { AgendaEntry } from "@hourfern/core/agenda";
import type { ReactNode } from "react";

import { AgendaRow } from "@/components/AgendaRow";
import { SectionHeading } from "@/components/SectionHeading";

import { Gliding } from "./Gliding";

interface AgendaSectionProps {
  title: string;
  aside?: ReactNode;
  entries: readonly AgendaEntry[];
}

export function AgendaSection({ title, aside, entries }: AgendaSectionProps): ReactNode {
  if (entries.length === 0) return null;
  return (
    <>
      <Gliding>
        <SectionHeading title={title} aside={aside} />
      </Gliding>
      {entries.map((entry) => (
        <Gliding key={entry.key}>
          <AgendaRow entry={entry} />
        </Gliding>
      ))}
    </>
  );
}
