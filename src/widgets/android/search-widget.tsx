// The library calls these components as plain functions, which the React Compiler would break.
"use no memo";

import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";
import { PixelRatio } from "react-native";
import {
  FlexWidget,
  IconWidget,
  TextWidget,
  type ClickActionProps,
  type HexColor,
} from "react-native-android-widget";

import type { IconName } from "@/components/ui/icon";
import type { Colors } from "@/constants/theme";

import type { Launcher, LauncherName, WidgetContent } from "../content";

/** Below this height in dp, the shortcuts move into the search bar. */
const MIN_EXPANDED_HEIGHT = 140;
const TARGET_SIZE = 48;

const ICONS: Record<LauncherName, IconName> = {
  search: "search",
  ai_mode: "auto-awesome",
  lens: "center-focus-strong",
  song: "music-note",
  live: "graphic-eq",
};

const CENTERED = { alignItems: "center", justifyContent: "center" } as const;

interface LauncherProps {
  launcher: Launcher;
  colors: Colors;
}

interface ContentProps {
  content: WidgetContent;
  colors: Colors;
}

function createLinkProps({ label, url }: Launcher): ClickActionProps {
  return { clickAction: "OPEN_URI", clickActionData: { uri: url }, accessibilityLabel: label };
}

/** The library draws into a bitmap, always from left to right. */
function orderRow(children: ReactElement[], { isRightToLeft }: WidgetContent): ReactElement[] {
  return isRightToLeft ? [...children].reverse() : children;
}

function LauncherIcon({ launcher, colors }: LauncherProps): ReactElement {
  return (
    <FlexWidget style={{ ...CENTERED, width: TARGET_SIZE, height: TARGET_SIZE }}>
      <IconWidget
        font="MaterialIcons"
        icon={String.fromCodePoint(Number(MaterialIcons.glyphMap[ICONS[launcher.name]]))}
        // The size is in sp, and the icon must fit its circle at any font scale.
        size={24 / PixelRatio.getFontScale()}
        style={{ color: colors.primary as HexColor }}
      />
    </FlexWidget>
  );
}

function Shortcut({ launcher, colors }: LauncherProps): ReactElement {
  return (
    <FlexWidget {...createLinkProps(launcher)} style={{ ...CENTERED, flex: 1, width: 0 }}>
      <FlexWidget style={{ borderRadius: 24, backgroundColor: colors["primary-tint"] as HexColor }}>
        <LauncherIcon launcher={launcher} colors={colors} />
      </FlexWidget>
      <TextWidget
        text={launcher.label}
        maxLines={1}
        truncate="END"
        allowFontScaling={false}
        style={{ marginTop: 4, fontSize: 12, color: colors.foreground as HexColor }}
      />
    </FlexWidget>
  );
}

function SearchBar({
  content,
  colors,
  shortcuts = [],
}: ContentProps & { shortcuts?: Launcher[] }): ReactElement {
  const field = (
    <FlexWidget
      key="field"
      {...createLinkProps(content.search)}
      style={{ flex: 1, width: 0, flexDirection: "row", alignItems: "center" }}
    >
      {orderRow(
        [
          <LauncherIcon key="icon" launcher={content.search} colors={colors} />,
          <FlexWidget key="placeholder" style={{ flex: 1, width: 0 }}>
            <TextWidget
              text={content.placeholder}
              maxLines={1}
              truncate="END"
              style={{
                width: "match_parent",
                fontSize: 16,
                textAlign: content.isRightToLeft ? "right" : "left",
                color: colors.muted as HexColor,
              }}
            />
          </FlexWidget>,
        ],
        content,
      )}
    </FlexWidget>
  );
  const buttons = shortcuts.map((launcher) => (
    <FlexWidget key={launcher.name} {...createLinkProps(launcher)}>
      <LauncherIcon launcher={launcher} colors={colors} />
    </FlexWidget>
  ));
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        flexDirection: "row",
        alignItems: "center",
        borderRadius: 24,
        borderWidth: 1,
        borderColor: colors.border as HexColor,
        backgroundColor: colors.surface as HexColor,
      }}
    >
      {orderRow([field, ...buttons], content)}
    </FlexWidget>
  );
}

/** The search bar above a row of labelled shortcuts, or one bar with icons when `height` is small. */
export function SearchWidget({
  content,
  colors,
  height,
}: ContentProps & { height: number }): ReactElement {
  const fill = { ...CENTERED, width: "match_parent", height: "match_parent" } as const;
  if (height < MIN_EXPANDED_HEIGHT || content.shortcuts.length === 0) {
    return (
      <FlexWidget style={fill}>
        <SearchBar content={content} colors={colors} shortcuts={content.shortcuts} />
      </FlexWidget>
    );
  }
  const shortcuts = content.shortcuts.map((launcher) => (
    <Shortcut key={launcher.name} launcher={launcher} colors={colors} />
  ));
  return (
    <FlexWidget
      style={{
        ...fill,
        paddingHorizontal: 16,
        borderRadius: 24,
        backgroundColor: colors.background as HexColor,
      }}
    >
      <SearchBar content={content} colors={colors} />
      <FlexWidget style={{ width: "match_parent", flexDirection: "row", marginTop: 12 }}>
        {orderRow(shortcuts, content)}
      </FlexWidget>
    </FlexWidget>
  );
}
