import type { ComponentProps, ReactElement, ReactNode } from "react";

import { Card } from "@/components/Card";
import { SectionHeading } from "@/components/SectionHeading";

interface PanelProps extends Pick<
  ComponentProps<typeof SectionHeading>,
  "title" | "count" | "aside"
> {
  children: ReactNode;
}

export function Panel({ children, ...heading }: PanelProps): ReactElement {
  return (
    <Card role="group" aria-label={heading.title} className="gap-3">
      <SectionHeading {...heading} />
      {children}
    </Card>
  );
}
