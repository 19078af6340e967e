import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/app/App";
import type { TabName } from "@/context/navigation";
import { createSampleWorlds, type SampleName } from "@/dev/sampleWorlds";
import type { RowLists } from "@/domain/world/worldData";
import { createFakeDevice, type FakeDevice } from "./fakeServices";
import { createTestDatabase } from "./testDatabase";

interface DeviceOptions {
  world?: SampleName;
  /** Replaces whole tables of the sample world. */
  rows?: Partial<RowLists>;
  tab?: TabName;
}

/** Runs pending timers, animations and debounced writes. */
export async function advanceTime(durationMs = 1000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function createDevice({ world = "fresh", rows, tab = "planner" }: DeviceOptions = {}) {
  return createFakeDevice(await createTestDatabase(createSampleWorlds(world, rows)), { tab });
}

export async function startApp(device: FakeDevice) {
  await render(<App services={device.services} />);
  await advanceTime(100);
}

export async function renderApp(options?: DeviceOptions) {
  const device = await createDevice(options);
  await startApp(device);
  return device;
}

export async function restartApp(device: FakeDevice) {
  await screen.unmount();
  await startApp(device);
}

/** Presses the control with that accessible name and waits for the resulting transition. */
export async function pressControl(name: string | RegExp, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(500);
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(500);
}
