import { fireEvent, render, screen } from "@testing-library/react-native";
import "@/locales/i18n";
import { ThemeProvider } from "@/ui/theme";
import { NumberField } from "./NumberField";

/** The owner returns a value only when the test calls `setValue`, like one that first writes it to the database. */
async function renderField(initialValue: number) {
  const onChange = jest.fn<undefined, [number]>();
  const createField = (value: number) => (
    <ThemeProvider colorScheme="dark">
      <NumberField label="Rate" min={1} max={1000} value={value} onChange={onChange} />
    </ThemeProvider>
  );
  await render(createField(initialValue));
  return { onChange, setValue: (value: number) => screen.rerender(createField(value)) };
}

async function typeTexts(...texts: string[]) {
  for (const text of texts) await fireEvent.changeText(screen.getByLabelText("Rate"), text);
}

test("keeps the typed text when an earlier value returns late", async () => {
  const { setValue } = await renderField(1);
  await typeTexts("2", "25");

  await setValue(2);

  expect(screen.getByLabelText("Rate")).toHaveDisplayValue("25");
});

test("reports a correction that is typed before the mistake has returned", async () => {
  const { onChange } = await renderField(1);

  await typeTexts("12", "1");

  expect(onChange).toHaveBeenLastCalledWith(1);
});

test("shows an outside change to a value that was typed earlier", async () => {
  const { setValue } = await renderField(1);
  await typeTexts("2", "25");
  await setValue(25);

  await setValue(2);

  expect(screen.getByLabelText("Rate")).toHaveDisplayValue("2");
});
