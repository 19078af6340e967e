import { configure } from "@testing-library/react-native";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);

// Loads the same source that Metro bundles.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual<object>("@gorhom/bottom-sheet/src"));

// Jest has no layout engine. A tall viewport makes FlashList render the rows that a player would scroll to.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 3000 };
  return {
    ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

// A global Buffer makes this library mistake Expo's UTF-8-only TextDecoder for Node's. Phones have no Buffer.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual<object>("@exodus/bytes/encoding-lite.js");
  Object.assign(globalThis, { Buffer: nodeBuffer });
  return library;
});

// The scheduler ignores fake timers. Time slices are its only low-priority tasks, so advanceTime can run them.
jest.mock("scheduler", () => {
  const scheduler = jest.requireActual<typeof import("scheduler")>("scheduler");
  return {
    ...scheduler,
    unstable_scheduleCallback: (priority: number, callback: () => void) =>
      priority === scheduler.unstable_LowPriority
        ? setTimeout(callback, 0)
        : scheduler.unstable_scheduleCallback(priority, callback),
  };
});

const EXPECTED_LIBRARY_WARNINGS = [
  "InteractionManager has been deprecated",
  "Couldn't find the scrollable node handle id",
  "Some of the callbacks in the gesture are worklets",
];

for (const level of ["warn", "error"] as const) {
  const printMessages = console[level].bind(console);
  console[level] = (...messages: unknown[]) => {
    if (!EXPECTED_LIBRARY_WARNINGS.some((warning) => String(messages[0]).includes(warning))) printMessages(...messages);
  };
}

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => void jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "performance"] }));
