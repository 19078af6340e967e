import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import type { MapView } from "@/components/map/mapCamera";
import type { Point2D } from "@/domain/map/mapBounds";
import type { FakeDevice } from "./fakeServices";
import { advanceTime } from "./renderApp";

const VIEWPORT = { width: 390, height: 760 };

export async function layOutMap(viewport = VIEWPORT) {
  for (const testID of ["map-screen", "map"]) {
    await fireEvent(await screen.findByTestId(testID), "layout", {
      nativeEvent: { layout: { x: 0, y: 0, ...viewport } },
    });
  }
  await advanceTime();
}

/** The camera that the Map screen remembers. */
export async function readMapView(device: FakeDevice) {
  return (JSON.parse((await device.services.preferences.readJson())!) as { mapView: MapView }).mapView;
}

export async function getScreenPoint(device: FakeDevice, { x, y }: Point2D) {
  const { centre, scale } = await readMapView(device);
  return { x: VIEWPORT.width / 2 + (x - centre.x) * scale, y: VIEWPORT.height / 2 + (y - centre.y) * scale };
}

/** `position` is in metres. */
export async function touchMap(device: FakeDevice, gesture: "tap" | "double-tap" | "long-press", position: Point2D) {
  const point = await getScreenPoint(device, position);
  await act(() =>
    fireGestureHandler(getByGestureTestId(`map-${gesture}`), [
      { state: State.BEGAN, ...point },
      { state: State.ACTIVE, ...point },
    ]),
  );
  await advanceTime();
}
