import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CameraPreview } from "@/components/camera-preview";
import type { LensMode } from "@/navigation/routes";
import type { CameraFacing, CameraHandle } from "@/platform/camera";
import { useServices } from "@/platform/services";
import { showToast } from "@/stores/toast";

import { CameraTopBar } from "./camera-top-bar";
import { ShutterRow, WordsField } from "./capture-controls";
import { ModeChips } from "./mode-chips";
import { isTextMode } from "./result-tabs";
import { LiveTranslation } from "./translate/live-translation";
import { TypeProblemChip } from "./type-problem-chip";
import { ViewfinderFrame } from "./viewfinder-frame";

/** The change of the camera's zoom, which runs from 0 to 1, when a pinch doubles its span. */
const ZOOM_PER_DOUBLING = 0.25;

interface CaptureViewProps {
  mode: LensMode;
  onChangeMode: (mode: LensMode) => void;
  onCapture: (photoUri: string, addedWords: string) => void;
  onOpenGallery: (addedWords: string) => void;
  onCameraError: () => void;
}

/** The preview with its controls. */
export function CaptureView({
  mode,
  onChangeMode,
  onCapture,
  onOpenGallery,
  onCameraError,
}: CaptureViewProps): ReactElement {
  const { t } = useTranslation("lens");
  const { haptics } = useServices();
  const safeArea = useSafeAreaInsets();
  const [camera, setCamera] = useState<CameraHandle | null>(null);
  const [facing, setFacing] = useState<CameraFacing>("back");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(0);
  const [words, setWords] = useState("");
  const [isCapturing, setIsCapturing] = useState(false);
  const [topInset, setTopInset] = useState(0);
  const [bottomInset, setBottomInset] = useState(0);
  const takesWords = !isTextMode(mode);
  const addedWords = takesWords ? words : "";

  const pinch = Gesture.Pinch()
    .withTestId("zoom")
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setZoom((previous) =>
        Math.min(1, Math.max(0, previous + Math.log2(scaleChange) * ZOOM_PER_DOUBLING)),
      ),
    );
  const dismissKeyboard = Gesture.Tap()
    .runOnJS(true)
    .onEnd(() => Keyboard.dismiss());

  async function capturePhoto(): Promise<void> {
    haptics.playImpact();
    Keyboard.dismiss();
    setIsCapturing(true);
    const photo = await camera?.takePhoto().catch(() => undefined);
    setIsCapturing(false);
    if (!photo) return showToast({ message: t("errors.capture"), icon: "error-outline" });
    setIsTorchOn(false);
    onCapture(photo.uri, addedWords);
  }

  function flipCamera(): void {
    setFacing(facing === "back" ? "front" : "back");
    setIsTorchOn(false);
    setZoom(0);
  }

  return (
    <View className="flex-1 overflow-hidden">
      <GestureDetector gesture={Gesture.Race(pinch, dismissKeyboard)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <CameraPreview
            ref={setCamera}
            facing={facing}
            isTorchOn={isTorchOn}
            zoom={zoom}
            onError={onCameraError}
          />
        </View>
      </GestureDetector>
      {mode === "translate" && (
        <LiveTranslation
          key={facing}
          camera={camera}
          isMirrored={facing === "front"}
          insets={{ top: topInset, bottom: bottomInset }}
        />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        pointerEvents="box-none"
        style={{ flex: 1 }}
      >
        <View
          style={{ paddingTop: safeArea.top }}
          onLayout={(event) => setTopInset(event.nativeEvent.layout.height)}
        >
          <CameraTopBar
            mode={mode}
            hasTorch={facing === "back"}
            isTorchOn={isTorchOn}
            onToggleTorch={() => setIsTorchOn(!isTorchOn)}
            onFlip={flipCamera}
          />
        </View>
        <View className="pointer-events-none flex-1 justify-center px-8 py-5">
          {mode !== "translate" && <ViewfinderFrame />}
        </View>
        <View
          className="gap-3 pb-2"
          onLayout={(event) => setBottomInset(event.nativeEvent.layout.height)}
        >
          {takesWords && <WordsField words={words} onChange={setWords} />}
          {mode === "homework" && <TypeProblemChip variant="scrim" />}
          <ShutterRow
            mode={mode}
            isReady={camera !== null}
            isCapturing={isCapturing}
            onCapture={() => void capturePhoto()}
            onOpenGallery={() => onOpenGallery(addedWords)}
          />
          <ModeChips value={mode} onChange={onChangeMode} chipClassName="bg-background/[0.72]" />
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
