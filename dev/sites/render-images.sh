#!/bin/sh
# Regenerates the committed JPEG, PNG and MP4 files from their SVG sources.
# Requires rsvg-convert (librsvg) and ffmpeg.
set -eu
cd "$(dirname "$0")"

# Reads SVG from standard input and writes a JPEG to the path in $1.
render_jpeg() {
  rsvg-convert | ffmpeg -loglevel error -y -i - -q:v 4 -pix_fmt yuvj444p -bitexact "$1"
}

for source in *.example/icon.svg; do
  rsvg-convert --width 128 --output "${source%.svg}.png" "$source"
done

for source in images/*.svg; do
  render_jpeg "${source%.svg}.jpg" <"$source"
done

# Each line of variants.txt is: image name, template, product color, background color.
while read -r name template color background; do
  sed "s/currentColor/$color/g; s/whitesmoke/$background/" "images/products/$template.svg" |
    render_jpeg "images/$name.jpg"
done <images/products/variants.txt

# The clip of a video page is a slow zoom into the page's image.
for page in $(grep -l '^kind: video' ./*.example/*.md); do
  name=$(sed -n 's/^image: //p' "$page")
  ffmpeg -nostdin -loglevel error -y -i "images/$name.jpg" \
    -vf "scale=2880:-1,zoompan=z=1+on/800:x=(iw-iw/zoom)/2:y=(ih-ih/zoom)/2:d=100:s=640x400" \
    -crf 32 -pix_fmt yuv420p -movflags +faststart -bitexact "images/$name.mp4"
done
