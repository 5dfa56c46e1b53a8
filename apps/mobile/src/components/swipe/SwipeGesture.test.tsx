import { act, render } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { GestureRoot, SwipeGesture } from "./SwipeGesture";

/** Renders a gesture, ends a drag with `release`, and returns the directions committed. */
async function performSwipe(release: object): Promise<string[]> {
  const directions: string[] = [];
  render(
    <GestureRoot>
      <SwipeGesture
        onDirectionChange={() => undefined}
        onCommit={(direction) => directions.push(direction)}
      >
        {null}
      </SwipeGesture>
    </GestureRoot>,
  );
  await act(async () =>
    fireGestureHandler(getByGestureTestId("swipe"), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, velocityX: 0, ...release },
    ]),
  );
  return directions;
}

it.each([
  ["a long drag to the right", { translationX: 90 }, ["right"]],
  ["a long drag to the left", { translationX: -90 }, ["left"]],
  ["a short flick", { translationX: 40, velocityX: 1000 }, ["right"]],
  ["a short drag", { translationX: 60 }, []],
  ["a long drag that is flicked back", { translationX: 90, velocityX: -1000 }, []],
  ["a cancelled drag", { translationX: 200, state: State.CANCELLED }, []],
])("handles %s", async (_name, release, expected) => {
  expect(await performSwipe(release)).toEqual(expected);
});
