import { runInNewContext } from "node:vm";

import * as components from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { jsx, jsxs } from "react/jsx-runtime";

import { PALETTE } from "@/constants/theme";

import { registerIosWidgets } from "./register";

const mockAppGroup = new Map();

jest.mock("expo-widgets", () => ({
  createWidget: (name, layout) => ({
    updateSnapshot: (props) => mockAppGroup.set(name, { layout, props }),
  }),
}));

/** Evaluates the layout's source text without the app's modules, as the widget extension does. */
function renderWidget(name, environment, props = mockAppGroup.get(name).props) {
  const globals = { ...components, ...modifiers, _jsx: jsx, _jsxs: jsxs, _jsxDEV: jsx };
  const layout = runInNewContext(`(${mockAppGroup.get(name).layout})`, globals);
  return layout(props, { widgetRenderingMode: "fullColor", ...environment });
}

function listElements(element, type) {
  if (!element?.props) return [];
  const descendants = [element.props.children]
    .flat(2)
    .flatMap((child) => listElements(child, type));
  return element.type === type ? [element, ...descendants] : descendants;
}

beforeEach(() => registerIosWidgets().update({ language: "en", hiddenFeatures: [] }));

test("the home-screen widget links to each launcher", () => {
  const links = listElements(renderWidget("SearchWidget"), components.Link);

  expect(links.map(({ props }) => props.destination)).toEqual([
    "querent://search",
    "querent://ai-mode",
    "querent://lens",
    "querent://song",
    "querent://live",
  ]);
});

test("the home-screen widget labels each launcher", () => {
  const texts = listElements(renderWidget("SearchWidget"), components.Text);

  expect(texts.map(({ props }) => props.children)).toEqual([
    "Ask anything",
    "AI Mode",
    "Lens",
    "Song",
    "Live",
  ]);
});

test.each(["light", "dark"])("the home-screen widget has a %s background", (colorScheme) => {
  expect(renderWidget("SearchWidget", { colorScheme }).props.modifiers).toContainEqual(
    modifiers.containerBackground(PALETTE[colorScheme].background, "widget"),
  );
});

test.each([
  ["SearchLauncher", "querent://search"],
  ["AiModeLauncher", "querent://ai-mode"],
  ["LensLauncher", "querent://lens"],
  ["SongLauncher", "querent://song"],
  ["LiveLauncher", "querent://live"],
])("%s opens %s", (name, url) => {
  const widget = renderWidget(name, { widgetFamily: "accessoryCircular" });

  expect(widget.props.modifiers).toContainEqual(modifiers.widgetURL(url));
});

test("a rectangular lock-screen widget shows its label", () => {
  const widget = renderWidget("SearchLauncher", { widgetFamily: "accessoryRectangular" });

  expect(listElements(widget, components.Text)[0].props.children).toBe("Search");
});

test.each(["SearchWidget", "SearchLauncher"])("%s renders a placeholder without props", (name) => {
  expect(renderWidget(name, {}, {}).props.modifiers).toContainEqual(
    modifiers.containerBackground("clear", "widget"),
  );
});
