import { useState, type ReactElement } from "react";

import { Button } from "./Button";

const MORE = 10;

interface ShortListProps<T> {
  items: readonly T[];
  atFirst?: number;
  children: (item: T) => ReactElement;
}

/** The first few of what may be hundreds, and more on request. */
export function ShortList<T>({ items, atFirst = 3, children }: ShortListProps<T>): ReactElement {
  const [shown, setShown] = useState(atFirst);
  const more = Math.min(items.length - shown, MORE);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {more > 0 && (
        <Button
          variant="plain"
          label={`Show ${more} more`}
          onPress={() => setShown(shown + more)}
        />
      )}
    </>
  );
}
