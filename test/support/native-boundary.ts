import "react-native-gesture-handler/jestSetup";

// These libraries need their native half at import, and each ships its own stand-in for Jest.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// Nothing has a size under Jest, and a list without one draws no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const screen = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => screen,
    measureFirstChildLayout: () => screen,
    measureItemLayout: () => ({ ...screen, height: 60 }),
  };
});

jest.mock("../../apps/mobile/global.css", () => ({}));
