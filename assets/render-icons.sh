#!/usr/bin/env bash
# Renders the icons, the splash images and the widget preview. Needs rsvg-convert, ImageMagick and Roboto.
set -euo pipefail
cd "$(dirname "$0")"

render_mark() {
  sed "s/currentColor/$1/g" mark.svg | rsvg-convert --width "$2"
}

render_mark "#FFFFFF" 1024 |
  convert -size 1024x1024 "gradient:#4F46E5-#6D28D9" png:- -composite -alpha off -depth 8 -strip icon.png
render_mark "#FFFFFF" 760 |
  convert png:- -background none -gravity center -extent 1024x1024 -strip adaptive-icon.png
render_mark "#4F46E5" 640 >splash-light.png
render_mark "#818CF8" 640 >splash-dark.png

# The picture in Android's widget picker: the layout of src/widgets/android at 3 pixels per dp.
icon_font=../node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf
shortcuts=()
offset=-324
for shortcut in $'\ue65f:AI Mode' $'\ue3b4:Lens' $'\ue405:Song' $'\ue1b8:Live'; do
  shortcuts+=(
    -fill "#EEF2FF" -draw "translate $((480 + offset)),300 circle 0,0 72,0"
    -fill "#4F46E5" -font "$icon_font" -pointsize 72 -annotate "$(printf %+d $offset)+60" "${shortcut%%:*}"
    -fill "#0F172A" -font Roboto -pointsize 36 -annotate "$(printf %+d $offset)+168" "${shortcut#*:}"
  )
  offset=$((offset + 216))
done
convert -size 960x480 xc:none -fill white -draw "roundrectangle 0,0 959,479 72,72" \
  -fill "#F8FAFC" -stroke "#E2E8F0" -strokewidth 3 -draw "roundrectangle 48,48 912,192 72,72" -stroke none \
  -gravity west -fill "#4F46E5" -font "$icon_font" -pointsize 72 -annotate +84-120 $'\ue8b6' \
  -fill "#475569" -font Roboto -pointsize 48 -annotate +192-120 "Ask anything" \
  -gravity center "${shortcuts[@]}" -depth 8 -strip widget-preview.png
