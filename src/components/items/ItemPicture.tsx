import type { ReactElement } from "react";

import { radii, sizes } from "@constants/theme";
import { findCatalogueMatch } from "@domain/catalogue/findCatalogueMatch";

import { ImageTile } from "../media/ImageTile";
import { AppText } from "../typography/AppText";

type ItemPictureProps = {
  name: string;
  imageUrl?: string | null;
  size?: number;
};

const EMOJI_SCALE = 0.56;
const INITIAL_SCALE = 0.44;

/** Shows the product's photo, else the catalogue's emoji for `name`, else its initial. */
export function ItemPicture({
  name,
  imageUrl,
  size = sizes.tile,
}: ItemPictureProps): ReactElement {
  const emoji = findCatalogueMatch(name)?.emoji;
  const [initial = ""] = Array.from(name);
  const fontSize = Math.round(size * (emoji ? EMOJI_SCALE : INITIAL_SCALE));
  return (
    <ImageTile
      imageUrl={imageUrl}
      size={size}
      borderRadius={(radii.tile * size) / sizes.tile}
    >
      <AppText
        weight="bold"
        color={emoji ? "text" : "mutedText"}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size }}
      >
        {emoji ?? initial.toUpperCase()}
      </AppText>
    </ImageTile>
  );
}
