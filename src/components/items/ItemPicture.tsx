import type { ReactElement } from "react";

import { radii, sizes } from "@constants/theme";

import { ImageTile } from "../media/ImageTile";
import { AppText } from "../typography/AppText";

type ItemPictureProps = { name: string; imageUrl?: string | null };

export function ItemPicture({
  name,
  imageUrl,
}: ItemPictureProps): ReactElement {
  const [initial = ""] = Array.from(name);
  return (
    <ImageTile imageUrl={imageUrl} size={sizes.tile} borderRadius={radii.tile}>
      <AppText weight="bold" color="mutedText" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </ImageTile>
  );
}
