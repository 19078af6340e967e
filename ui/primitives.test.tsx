import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState, type ReactElement } from "react";
import { BackHandler } from "react-native";
import { GestureHandlerRootView, State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import "@/locales/i18n";
import { Button } from "./Button";
import { Menu } from "./Menu";
import { EXIT_DURATION_MS, OverlayProvider } from "./Overlay";
import { Sheet } from "./Sheet";
import { Slider } from "./Slider";
import { Stepper } from "./Stepper";
import { TextField } from "./TextField";
import { ThemeProvider } from "./theme";
import { showToast } from "./Toast";

function Providers({ children }: { children: ReactElement }) {
  return (
    <GestureHandlerRootView>
      <ThemeProvider colorScheme="dark">
        <OverlayProvider>{children}</OverlayProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

async function renderPrimitive(element: ReactElement) {
  await render(element, { wrapper: Providers });
}

async function pressButton(name: string) {
  await fireEvent.press(screen.getByRole("button", { name }));
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

afterEach(() => jest.restoreAllMocks());

describe("overlays", () => {
  function StackedSheets({ onClosed }: { onClosed?: () => void }) {
    const [depth, setDepth] = useState(0);
    return (
      <>
        <Button label="Open sheet" onPress={() => setDepth(1)} />
        <Sheet isOpen={depth >= 1} title="Lower" onClose={() => setDepth(0)} onClosed={onClosed}>
          <Button label="Open menu" onPress={() => setDepth(2)} />
          <Menu isOpen={depth === 2} title="Upper" items={[]} onClose={() => setDepth(1)} />
        </Sheet>
      </>
    );
  }

  test("expose only the top layer to screen readers", async () => {
    await renderPrimitive(<StackedSheets />);

    await pressButton("Open sheet");
    await pressButton("Open menu");

    expect(screen.getAllByRole("button")).toEqual([screen.getByRole("button", { name: "Close" })]);
    expect(screen.getByRole("heading")).toHaveTextContent("Upper");
  });

  test("close one layer on Android Back", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderPrimitive(<StackedSheets />);
    await pressButton("Open sheet");
    await pressButton("Open menu");

    await act(() => void (addListener.mock.lastCall![1] as () => boolean)());

    expect(screen.getByRole("heading")).toHaveTextContent("Lower");
  });

  test("reopen during their exit animation", async () => {
    await renderPrimitive(<StackedSheets />);
    await pressButton("Open sheet");
    await pressButton("Close");

    await pressButton("Open sheet");
    await advanceTime(EXIT_DURATION_MS);

    expect(screen.getByRole("heading", { includeHiddenElements: true })).toHaveTextContent("Lower");
  });

  test("call onClosed after the exit animation", async () => {
    const onClosed = jest.fn();
    await renderPrimitive(<StackedSheets onClosed={onClosed} />);
    await pressButton("Open sheet");

    await pressButton("Close");
    expect(onClosed).not.toHaveBeenCalled();
    await advanceTime(EXIT_DURATION_MS);

    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  test("call the onClosed of their last render", async () => {
    const latestOnClosed = jest.fn();
    await renderPrimitive(<StackedSheets onClosed={jest.fn()} />);
    await pressButton("Open sheet");
    await screen.rerender(<StackedSheets onClosed={latestOnClosed} />);

    await pressButton("Close");
    await advanceTime(EXIT_DURATION_MS);

    expect(latestOnClosed).toHaveBeenCalledTimes(1);
  });
});

describe("Slider", () => {
  // With the 28 dp thumb, each unit from 1 to 250 is then 1 dp wide.
  const WIDTH = 277;

  async function renderSlider(value: number) {
    const handlers = { onChange: jest.fn<undefined, [number]>(), onChangeEnd: jest.fn<undefined, [number]>() };
    await renderPrimitive(
      <Slider label="Clock" value={value} min={1} max={250} accessibilityStep={10} {...handlers} />,
    );
    await fireEvent(screen.getByRole("adjustable"), "layout", { nativeEvent: { layout: { width: WIDTH } } });
    await advanceTime(50);
    return handlers;
  }

  async function dragThumb(startX: number, endX: number) {
    await act(() =>
      fireGestureHandler(getByGestureTestId("slider-pan"), [
        { state: State.BEGAN, x: startX },
        { state: State.ACTIVE, x: startX },
        { x: endX },
        { state: State.END, x: endX },
      ]),
    );
    await advanceTime(50);
  }

  test("reports only the latest whole value of moves that arrive together", async () => {
    const { onChange } = await renderSlider(100);

    await dragThumb(120, 163.2);

    expect(onChange.mock.calls).toEqual([[150]]);
  });

  test("ends a drag beyond the track at the maximum", async () => {
    const { onChangeEnd } = await renderSlider(100);

    await dragThumb(120, 900);

    expect(onChangeEnd.mock.calls).toEqual([[250]]);
  });

  test.each([
    ["increment", 250],
    ["decrement", 235],
  ])("answers the screen reader action %s within its range", async (actionName, expectedValue) => {
    const { onChange } = await renderSlider(245);

    await fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName } });

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });
});

test("Stepper disables only the button at its limit", async () => {
  await renderPrimitive(<Stepper label="Count" value={2} max={2} onChange={jest.fn()} />);

  expect(screen.getByRole("button", { name: "Increase Count" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Decrease Count" })).toBeEnabled();
});

test("a busy Button ignores presses", async () => {
  const onPress = jest.fn();
  await renderPrimitive(<Button label="Save" busy onPress={onPress} />);

  await pressButton("Save");

  expect(onPress).not.toHaveBeenCalled();
});

test("TextField replaces typed text with a new value from its owner", async () => {
  await renderPrimitive(<TextField label="Name" value="" onChangeText={jest.fn()} />);
  await fireEvent.changeText(screen.getByLabelText("Name"), "Typed");

  await screen.rerender(<TextField label="Name" value="Restored" onChangeText={jest.fn()} />);

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Restored");
});

test("a toast that replaces another undoes only its own action", async () => {
  const [undoFirst, undoSecond] = [jest.fn(), jest.fn()];
  await renderPrimitive(<></>);
  showToast("First", { onUndo: undoFirst });
  await advanceTime(50);
  showToast("Second", { onUndo: undoSecond });
  await advanceTime(50);

  await pressButton("Undo");

  expect([undoFirst.mock.calls.length, undoSecond.mock.calls.length]).toEqual([0, 1]);
});
