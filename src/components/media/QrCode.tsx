import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { toQR } from "toqr";

type QrCodeProps = { text: string; size: number; color: string };

/** Draws only the dark modules: the parent provides the light background and the quiet zone. */
export function QrCode({ text, size, color }: QrCodeProps): ReactElement {
  const modules = toQR(text);
  const rowLength = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark
      ? `M${index % rowLength} ${Math.floor(index / rowLength)}h1v1h-1z`
      : "",
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${rowLength} ${rowLength}`}>
      <Path d={squares.join("")} fill={color} />
    </Svg>
  );
}
