import { render, screen } from "@testing-library/react-native";

import { FontScaleContext } from "@/hooks/use-font-scale";

import { Text } from "./text";

test.each([
  { name: "small text", fontScale: 0.8, props: {}, expectedLineCount: 2 },
  { name: "200% text", fontScale: 2, props: {}, expectedLineCount: 4 },
  {
    name: "capped text",
    fontScale: 2,
    props: { maxFontSizeMultiplier: 1.5 },
    expectedLineCount: 3,
  },
  { name: "fixed text", fontScale: 2, props: { allowFontScaling: false }, expectedLineCount: 2 },
])(
  "a limit of 2 lines is $expectedLineCount for $name",
  ({ fontScale, props, expectedLineCount }) => {
    render(
      <FontScaleContext value={fontScale}>
        <Text numberOfLines={2} {...props}>
          title
        </Text>
      </FontScaleContext>,
    );

    expect(screen.getByText("title")).toHaveProp("numberOfLines", expectedLineCount);
  },
);
