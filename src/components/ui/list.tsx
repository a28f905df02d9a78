import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import type { ColorName } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/use-font-scale";

import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="muted" className="self-start">
      {title}
    </Text>
  );
}

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with separators. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionTitle title={title} />}
      <Card className="p-0">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <View className="mx-4 h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="muted">
          {footer}
        </Text>
      )}
    </View>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value of a setting, shown at the end. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  /** A control beside the pressable area, such as a `Switch` or an `IconButton`. */
  trailing?: ReactNode;
  destructive?: boolean;
  /** Makes the row a radio button, with a check mark while selected. */
  selected?: boolean;
  onPress?: () => void;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  destructive = false,
  iconColor = destructive ? "error" : "muted",
  trailingIcon,
  trailing,
  selected,
  onPress,
  className,
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  // Between an icon and a control, a word in large text would not fit on one line.
  const hasRoomForIcon = !isTextLarge || trailing === undefined;
  const contentClassName = "min-h-[52px] flex-1 flex-row items-center gap-3 px-4 py-2";
  const content = (
    <>
      {icon && hasRoomForIcon && <Icon name={icon} color={iconColor} />}
      <View className="shrink grow items-start">
        <Text variant="answer" color={destructive ? "error" : "foreground"} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="meta" color="muted">
            {subtitle}
          </Text>
        )}
        {value !== undefined && isTextLarge && <Text color="muted">{value}</Text>}
      </View>
      {value !== undefined && !isTextLarge && (
        <Text color="muted" numberOfLines={1} className="max-w-[45%] shrink-0">
          {value}
        </Text>
      )}
      {selected && <Icon name="check" color="primary" />}
      {trailingIcon && <Icon name={trailingIcon} size={20} />}
    </>
  );
  return (
    <View className={twMerge("flex-row items-center", className)}>
      {onPress ? (
        <Pressable
          role={selected === undefined ? "button" : "radio"}
          aria-checked={selected}
          aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
          onPress={() => onPress()}
          className={twMerge(contentClassName, "active:bg-muted/10")}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {trailing !== undefined && <View className="pe-2">{trailing}</View>}
    </View>
  );
}
