import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { Screen } from "@/components/ui/screen";
import { SlideIn } from "@/components/ui/slide-in";
import type { Attachment, ScreenProps } from "@/navigation/routes";
import { useAppNavigation } from "@/navigation/use-app-navigation";

import { SearchBox } from "./search-box";
import { SuggestionList } from "./suggestion-list";

/** The distance from the box's position on Home to its position here. */
const HOME_BOX_OFFSET = 56;

/** Holds the typed text, so that a keystroke renders only the box and the suggestions. */
function SearchForm({
  initialText,
  initialAttachment,
}: {
  initialText: string;
  initialAttachment?: Attachment;
}): ReactElement {
  const { openResults } = useAppNavigation();
  const [text, setText] = useState(initialText);
  const [attachment, setAttachment] = useState(initialAttachment);
  const navigation = useNavigation();

  function submitQuery(query: string): void {
    if (attachment && query.trim() === "") {
      navigation.navigate("LensResults", { photoUri: attachment.photoUri, mode: "search" });
    } else {
      openResults({ query: query.trim(), ...attachment });
    }
  }

  return (
    <>
      <SlideIn distance={initialText ? 0 : HOME_BOX_OFFSET}>
        <View className="px-5 pb-2 pt-3">
          <SearchBox
            text={text}
            onChangeText={setText}
            attachment={attachment}
            onChangeAttachment={setAttachment}
            onSubmit={() => submitQuery(text)}
          />
        </View>
      </SlideIn>
      <SuggestionList
        text={text}
        hasAttachment={attachment !== undefined}
        onSubmit={submitQuery}
        onInsert={setText}
      />
    </>
  );
}

export function SearchScreen({ route }: ScreenProps<"Search">): ReactElement {
  return (
    <Screen edges={["top", "bottom"]}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <SearchForm
          initialText={route.params?.query ?? ""}
          initialAttachment={route.params?.attachment}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}
