#!/bin/sh
# Draws the PNGs of this folder. Needs ImageMagick, fontconfig and Noto Sans CJK.
set -eu
cd "$(dirname "$0")"

BLUE='#2563EB'
BOLD=$(fc-match -f '%{file}' 'Noto Sans CJK JP:bold')
REGULAR=$(fc-match -f '%{file}' 'Noto Sans CJK JP')
WORK=$(mktemp -d)
trap 'rm -rf "$WORK"' EXIT

canvas() { convert -size 1024x1024 xc:none "$@"; }
save() {
  name=$1
  shift
  convert "$@" -depth 8 -strip -define png:compression-level=9 "$name.png"
}

# The mark: a card with あ, in front of a tilted one.
CARD='roundrectangle 300,222 784,822 64,64'
canvas -fill white -draw "$CARD" "$WORK/card.png"
canvas -fill '#FFFFFF66' -draw "translate 470,512 rotate -12 translate -542,-522 $CARD" "$WORK/behind.png"
canvas -font "$BOLD" -pointsize 380 -fill "$BLUE" -gravity center -annotate +30-10 'あ' "$WORK/kana.png"
convert "$WORK/behind.png" "$WORK/card.png" -composite "$WORK/kana.png" -composite "$WORK/mark.png"
# Android tints these shapes itself, so the kana is a hole.
convert "$WORK/behind.png" "$WORK/card.png" -composite "$WORK/kana.png" -compose DstOut -composite "$WORK/stencil.png"
canvas -fill "$BLUE" -draw 'roundrectangle 0,0 1023,1023 228,228' "$WORK/mark.png" -composite "$WORK/tile.png"

save icon -size 1024x1024 "xc:$BLUE" "$WORK/mark.png" -composite -alpha off
# Launchers may crop all but a circle of 61% of the width.
save adaptive-icon "$WORK/mark.png" -resize 70% -background none -gravity center -extent 1024x1024 -resize 432x432
save monochrome-icon "$WORK/stencil.png" -resize 70% -background none -gravity center -extent 1024x1024 -resize 432x432
save notification-icon "$WORK/stencil.png" -gravity center -crop 740x740+0+0 +repage -resize 96x96
save splash "$WORK/tile.png" -resize 512x512
save favicon "$WORK/tile.png" -resize 48x48
save widget-preview -size 330x330 xc:none -fill white -draw 'roundrectangle 0,0 329,329 36,36' -gravity center \
  -font "$BOLD" -pointsize 80 -fill '#0F172A' -annotate +0-48 '言葉' \
  -font "$REGULAR" -pointsize 31 -fill '#475569' -annotate +0+30 'ことば' \
  -pointsize 35 -fill '#0F172A' -annotate +0+78 'word'
