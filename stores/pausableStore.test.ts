import { createStore } from "zustand/vanilla";
import { createPausableStore } from "./pausableStore";

function createPausedCounter() {
  const store = createStore(() => ({ count: 0 }));
  const view = createPausableStore(store);
  const listener = jest.fn();
  view.subscribe(listener);
  view.setPaused(true);
  return { store, view, listener };
}

test("notifies nobody while paused", () => {
  const { store, listener } = createPausedCounter();

  store.setState({ count: 1 });

  expect(listener).not.toHaveBeenCalled();
});

test("reports the missed changes once on resuming", () => {
  const { store, view, listener } = createPausedCounter();
  store.setState({ count: 1 });
  store.setState({ count: 2 });

  view.setPaused(false);

  expect(listener.mock.calls).toEqual([[{ count: 2 }, { count: 0 }]]);
});
