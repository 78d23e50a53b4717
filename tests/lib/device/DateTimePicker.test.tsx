import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";

import { DateTimePicker } from "@/lib/device/DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativeDateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@/lib/device/system", () => ({ locale: { uses24HourClock: () => true } }));

const VALUE = new Date("2027-01-14T09:00");
const SELECTION = new Date("2027-01-20T18:30");
const RANGE = { minimumDate: new Date("2027-01-13"), maximumDate: new Date("2028-01-13") };

async function renderPicker(platform: "ios" | "android", mode: "date" | "time") {
  jest.replaceProperty(Platform, "OS", platform);
  const onChange = jest.fn();
  await render(
    <DateTimePicker
      {...RANGE}
      mode={mode}
      label="Reminder"
      value={VALUE}
      valueText="14.01.2027"
      language="de"
      accentColor="#A78BFA"
      onChange={onChange}
    >
      <Text>14.01.2027</Text>
    </DateTimePicker>,
  );
  return { onChange, control: screen.getByLabelText("Reminder") };
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

afterEach(() => jest.restoreAllMocks());

describe("on iOS", () => {
  test("a date is the compact control, dark and in the app's language", async () => {
    const { control } = await renderPicker("ios", "date");

    const expected = { mode: "date", display: "compact", themeVariant: "dark", locale: "de" };
    expect(control.props).toMatchObject({ ...expected, ...RANGE, value: VALUE });
  });

  test("a time keeps the phone's clock format", async () => {
    const { control } = await renderPicker("ios", "time");

    expect(control.props.locale).toBeUndefined();
  });

  test("a selection reaches onChange", async () => {
    const { control, onChange } = await renderPicker("ios", "date");

    await fireEvent(control, "valueChange", {}, SELECTION);

    expect(onChange).toHaveBeenCalledWith(SELECTION);
  });
});

describe("on Android", () => {
  test.each(["date", "time"] as const)("pressing opens the %s dialog", async (mode) => {
    const { control } = await renderPicker("android", mode);

    await fireEvent.press(control);

    expect(getDialogOptions()).toMatchObject({ ...RANGE, mode, value: VALUE, is24Hour: true });
  });

  test("a selection reaches onChange", async () => {
    const { control, onChange } = await renderPicker("android", "date");
    await fireEvent.press(control);

    const event = { nativeEvent: { timestamp: SELECTION.getTime(), utcOffset: -300 } };
    getDialogOptions()?.onValueChange?.(event, SELECTION);

    expect(onChange).toHaveBeenCalledWith(SELECTION);
  });
});
