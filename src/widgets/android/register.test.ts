import { createFakeControls } from "@dev/fakes/controls";
import { createFakeStorages } from "@dev/fakes/storage";
import { AppRegistry } from "react-native";

import { PALETTE } from "@/constants/theme";

import { registerAndroidWidgets } from "./register";

const mockDrawWidget = jest.fn();

// Only the native module is a stub: the library's own code builds the tree that Android draws.
jest.mock("react-native-android-widget/src/AndroidWidget", () => ({
  AndroidWidget: {
    drawWidgetById: (trees) => mockDrawWidget(trees),
    getWidgetInfo: async () => [],
  },
}));
jest.mock("react-native-android-widget", () =>
  jest.requireActual("react-native-android-widget/src"),
);

const ALL_LINKS = [
  ["Search", "querent://search"],
  ["AI Mode", "querent://ai-mode"],
  ["Lens", "querent://lens"],
  ["Song", "querent://song"],
  ["Live", "querent://live"],
];

function registerWidgets(deviceLanguage = "en") {
  const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  const { storage } = createFakeStorages(createFakeControls());
  const widgets = registerAndroidWidgets({
    storage,
    locale: { getLanguage: () => deviceLanguage },
  });
  const runTask = registerTask.mock.lastCall[1]();
  async function addWidget(height = 180) {
    await runTask({ widgetAction: "WIDGET_ADDED", widgetName: "SearchWidget", height });
    return mockDrawWidget.mock.lastCall[0];
  }
  return { widgets, addWidget };
}

function listLinks({ props, children = [] }) {
  if (props.clickAction !== "OPEN_URI") return children.flatMap(listLinks);
  return [[props.accessibilityLabel, props.clickActionData.uri]];
}

test.each([
  ["two rows", 180],
  ["one row", 60],
])("a widget of %s has a labelled link for each launcher", async (_name, height) => {
  const { light } = await registerWidgets().addWidget(height);

  expect(listLinks(light)).toEqual(ALL_LINKS);
});

test("the widget has a light and a dark variant", async () => {
  const { light, dark } = await registerWidgets().addWidget();

  expect(light.props.backgroundColor).toBe(PALETTE.light.background);
  expect(dark.props.backgroundColor).toBe(PALETTE.dark.background);
});

test("before the app's first launch, the widget uses the device's language", async () => {
  const { light } = await registerWidgets("es").addWidget();

  expect(listLinks(light)[0]).toEqual(["Buscar", "querent://search"]);
});

test("a widget that is added after an update omits the hidden features", async () => {
  const { widgets, addWidget } = registerWidgets();
  await widgets.update({ language: "en", hiddenFeatures: ["song", "live"] });

  const { light } = await addWidget();

  expect(listLinks(light)).toEqual(ALL_LINKS.slice(0, 3));
});

test("Arabic reverses the row", async () => {
  const { light } = await registerWidgets("ar").addWidget(60);

  expect(listLinks(light).map(([, url]) => url)).toEqual(ALL_LINKS.map(([, url]) => url).reverse());
});
