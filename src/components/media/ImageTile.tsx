import { Image } from "expo-image";
import { type PropsWithChildren, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@contexts/ThemeProvider";

type ImageTileProps = PropsWithChildren<{
  imageUrl: string | null | undefined;
  size: number;
  borderRadius: number;
  background?: "tile" | "card";
}>;

/** A decorative square picture. It shows `children` until `imageUrl` has loaded. */
export function ImageTile({
  imageUrl,
  size,
  borderRadius,
  background = "tile",
  children,
}: ImageTileProps): ReactElement {
  const colors = useColors();
  const [loadedUrl, setLoadedUrl] = useState("");
  const tileStyle = {
    width: size,
    height: size,
    borderRadius,
    backgroundColor: colors[background],
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      {loadedUrl !== imageUrl && children}
      {imageUrl ? (
        <Image
          source={imageUrl}
          contentFit="contain"
          onLoad={() => setLoadedUrl(imageUrl)}
          style={styles.image}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  image: { position: "absolute", width: "82%", height: "82%" },
});
