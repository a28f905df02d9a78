#!/usr/bin/env bash
# Renders the icons and splash images from mark.svg. Needs rsvg-convert and ImageMagick.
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
