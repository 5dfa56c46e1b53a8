// Pointer events keep Gesture Handler and Reanimated, 1 MB of script, out of the web bundle.
import { useRef, type PointerEvent, type ReactElement } from "react";

import { motionMs } from "@/theme";

import type { SwipeGestureProps } from "./swipe-gesture-props";
import { ACTIVATION_DISTANCE, getSwipeDirection, isSwipeCommitted } from "./swipe-rules";

export { Fragment as GestureRoot } from "react";

const FRAME_MS = 16;

interface Drag {
  startEvent: PointerEvent;
  previousEvent: PointerEvent;
  latestEvent: PointerEvent;
  isActive: boolean;
}

/** In pixels per second. */
function getVelocityX(from: PointerEvent, to: PointerEvent): number {
  const elapsedMs = Math.max(to.timeStamp - from.timeStamp, FRAME_MS);
  return ((to.clientX - from.clientX) / elapsedMs) * 1000;
}

export function SwipeGesture({
  onDirectionChange,
  onCommit,
  children,
}: SwipeGestureProps): ReactElement {
  const dragRef = useRef<Drag>(null);

  function startDrag(event: PointerEvent): void {
    if (!event.isPrimary) return;
    dragRef.current = {
      startEvent: event,
      previousEvent: event,
      latestEvent: event,
      isActive: false,
    };
  }

  function updateDrag(event: PointerEvent<HTMLElement>): void {
    const drag = dragRef.current;
    if (drag?.startEvent.pointerId !== event.pointerId) return;
    const translationX = event.clientX - drag.startEvent.clientX;
    const translationY = event.clientY - drag.startEvent.clientY;
    // `buttons` is 0 after a release outside the element, which sends it no event.
    if (!drag.isActive && (Math.abs(translationY) > ACTIVATION_DISTANCE || event.buttons !== 1)) {
      dragRef.current = null;
      return;
    }
    const isActive = drag.isActive || Math.abs(translationX) > ACTIVATION_DISTANCE;
    dragRef.current = { ...drag, previousEvent: drag.latestEvent, latestEvent: event, isActive };
    if (!isActive) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    event.currentTarget.style.cssText = `translate: ${translationX}px; transition: none`;
    onDirectionChange(getSwipeDirection(translationX));
  }

  function endDrag(event: PointerEvent<HTMLElement>): void {
    const drag = dragRef.current;
    if (drag?.startEvent.pointerId !== event.pointerId) return;
    dragRef.current = null;
    if (!drag.isActive) return;
    event.currentTarget.removeAttribute("style");
    // Not `transitionend`, which reduced motion suppresses.
    setTimeout(() => onDirectionChange(null), motionMs.exit);
    const translationX = event.clientX - drag.startEvent.clientX;
    const velocityX = getVelocityX(drag.previousEvent, event);
    if (event.type === "pointerup" && isSwipeCommitted(translationX, velocityX)) {
      onCommit(getSwipeDirection(translationX));
    }
  }

  return (
    <div
      data-motion="swipe"
      onPointerDown={startDrag}
      onPointerMove={updateDrag}
      onPointerUp={endDrag}
      onPointerCancel={endDrag}
    >
      {children}
    </div>
  );
}
