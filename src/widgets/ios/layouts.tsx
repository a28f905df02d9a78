// Babel replaces each "widget" function with its source text, which the widget extension evaluates.
// Such a function can use only its arguments and the exports of @expo/ui under their own names.
import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Link,
  Spacer,
  Text,
  VStack,
  ZStack,
  type ImageProps,
} from "@expo/ui/swift-ui";
import {
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  strokeBorder,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";

import type { Colors, ColorScheme } from "@/constants/theme";

import type { Launcher, LauncherName, WidgetContent } from "../content";

export type SymbolName = ImageProps["systemName"];

// WidgetKit renders its placeholder with empty props, so each one is optional.
interface SearchWidgetProps {
  content?: WidgetContent;
  symbols?: Record<LauncherName, SymbolName>;
  palette?: Record<ColorScheme, Colors>;
}

interface LockScreenWidgetProps {
  launcher?: Launcher;
  symbol?: SymbolName;
}

export function SearchWidget(
  { content, symbols, palette }: SearchWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  if (!content || !symbols || !palette) {
    return <Spacer modifiers={[containerBackground("clear", "widget")]} />;
  }
  const colors = environment.colorScheme === "dark" ? palette.dark : palette.light;
  // A tinted home screen keeps only opacity, so an opaque fill would hide the icon on it.
  const isTinted = environment.widgetRenderingMode !== "fullColor";
  const barColor = isTinted ? "#FFFFFF26" : colors.surface;
  const circleColor = isTinted ? "#FFFFFF26" : colors["primary-tint"];

  return (
    <VStack
      spacing={12}
      modifiers={[
        padding({ horizontal: 16 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        containerBackground(colors.background, "widget"),
        widgetURL(content.search.url),
      ]}
    >
      <Link destination={content.search.url} modifiers={[accessibilityLabel(content.search.label)]}>
        <HStack
          spacing={10}
          modifiers={[
            padding({ horizontal: 16 }),
            frame({ height: 46 }),
            background(barColor),
            clipShape("capsule"),
            strokeBorder({ color: colors.border, shape: "capsule" }),
          ]}
        >
          <Image systemName={symbols.search} size={18} color={colors.primary} />
          <Text modifiers={[font({ size: 16 }), foregroundStyle(colors.muted), lineLimit(1)]}>
            {content.placeholder}
          </Text>
          <Spacer />
        </HStack>
      </Link>
      <HStack spacing={0}>
        {content.shortcuts.map((shortcut) => (
          <Link
            key={shortcut.name}
            destination={shortcut.url}
            modifiers={[accessibilityLabel(shortcut.label)]}
          >
            <VStack spacing={4} modifiers={[frame({ maxWidth: Infinity })]}>
              <Image
                systemName={symbols[shortcut.name]}
                size={20}
                color={colors.primary}
                modifiers={[
                  frame({ width: 44, height: 44 }),
                  background(circleColor),
                  clipShape("circle"),
                ]}
              />
              <Text
                modifiers={[
                  font({ size: 12 }),
                  foregroundStyle(colors.foreground),
                  lineLimit(1),
                  minimumScaleFactor(0.8),
                ]}
              >
                {shortcut.label}
              </Text>
            </VStack>
          </Link>
        ))}
      </HStack>
    </VStack>
  );
}

/** One launcher: its icon in a circle, or its icon and label in a rectangle. The system colours it. */
export function LockScreenWidget(
  { launcher, symbol }: LockScreenWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  if (!launcher) {
    return <AccessoryWidgetBackground modifiers={[containerBackground("clear", "widget")]} />;
  }
  const isCircular = environment.widgetFamily === "accessoryCircular";

  return (
    <ZStack
      modifiers={[
        clipShape(isCircular ? "circle" : "roundedRectangle", 14),
        containerBackground("clear", "widget"),
        accessibilityLabel(launcher.label),
        widgetURL(launcher.url),
      ]}
    >
      <AccessoryWidgetBackground />
      <HStack spacing={8}>
        <Image systemName={symbol} size={22} />
        {!isCircular && (
          <Text modifiers={[font({ size: 16, weight: "semibold" }), lineLimit(1)]}>
            {launcher.label}
          </Text>
        )}
      </HStack>
    </ZStack>
  );
}
