import { raw as encodeBarcode } from "bwip-js/node";

const FRAME = { left: 0, top: 0, width: 480, height: 848 };
const LABEL = { left: 120, top: 304, width: 240, height: 124 };
const BARS = { left: 144, top: 320, height: 92 };
const MODULE_WIDTH = 2;

const PACK_COLOR = { y: 155, u: 74, v: 163 };
const LABEL_COLOR = { y: 235, u: 128, v: 128 };
const BAR_COLOR = { y: 16, u: 128, v: 128 };

type Rectangle = typeof FRAME & { color: typeof PACK_COLOR };

function listBars(digits: string): Rectangle[] {
  const [symbol] = encodeBarcode("ean13", digits, "");
  if (!symbol || !("sbs" in symbol))
    throw new Error(`Cannot encode "${digits}" as EAN-13`);

  const bars: Rectangle[] = [];
  let { left } = BARS;
  // `sbs` holds the widths of alternating bars and spaces.
  for (const [index, moduleCount] of symbol.sbs.entries()) {
    const width = moduleCount * MODULE_WIDTH;
    if (index % 2 === 0) bars.push({ ...BARS, left, width, color: BAR_COLOR });
    left += width;
  }
  return bars;
}

/** In 4:2:0 video, the "u" and "v" planes have half the resolution of "y". */
function drawPlane(rectangles: Rectangle[], channel: "y" | "u" | "v"): Buffer {
  const scale = channel === "y" ? 1 : 0.5;
  const stride = FRAME.width * scale;
  const plane = Buffer.alloc(stride * FRAME.height * scale);
  for (const { left, top, width, height, color } of rectangles) {
    for (let row = top * scale; row < (top + height) * scale; row++) {
      const offset = row * stride + left * scale;
      plane.fill(color[channel], offset, offset + width * scale);
    }
  }
  return plane;
}

/** Returns a one-frame YUV4MPEG2 video of a pack with the EAN-13 code `digits`. */
export function createBarcodeVideo(digits: string): Buffer {
  const rectangles = [
    { ...FRAME, color: PACK_COLOR },
    { ...LABEL, color: LABEL_COLOR },
    ...listBars(digits),
  ];
  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`,
    ),
    drawPlane(rectangles, "y"),
    drawPlane(rectangles, "u"),
    drawPlane(rectangles, "v"),
  ]);
}
