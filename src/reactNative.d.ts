import "react-native";

declare module "react-native" {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Declaration merging needs the same type parameter.
  interface FlatListProps<ItemT> {
    /** Memoises the row renderer. FlatList implements it, but its typings omit it. */
    strictMode?: boolean;
  }
}
