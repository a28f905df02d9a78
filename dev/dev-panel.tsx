import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/ui/icon-button";
import { ListRow, ListSection, SectionTitle } from "@/components/ui/list";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Sheet } from "@/components/ui/sheet";
import { Switch } from "@/components/ui/switch";

import { CHOICES, TOGGLES, type FakeControls } from "./fakes/controls";

/** A floating button that opens the settings of the fakes. */
export function DevPanel({ controls }: { controls: FakeControls }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const settings = useStore(controls);
  return (
    <>
      <IconButton
        icon="bug-report"
        label="Open the dev panel"
        variant="surface"
        onPress={() => setIsOpen(true)}
        className="absolute end-0 top-1/2 border border-border opacity-80"
      />
      <Sheet visible={isOpen} title="Dev panel" onClose={() => setIsOpen(false)}>
        {CHOICES.map(({ key, label, values }) => (
          <View key={key} className="gap-2">
            <SectionTitle title={label} />
            <SegmentedControl
              options={values.map((value) => ({ value: `${value}`, label: `${value || "None"}` }))}
              value={`${settings[key]}`}
              onChange={(value) => controls.setState({ [key]: Number(value) })}
            />
          </View>
        ))}
        <ListSection footer="As on a phone, an open screen notices a changed permission when the app returns to the foreground.">
          {TOGGLES.map(({ key, label }) => (
            <ListRow
              key={key}
              title={label}
              trailing={
                <Switch
                  label={label}
                  value={settings[key]}
                  onChange={(value) => controls.setState({ [key]: value })}
                />
              }
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
}
