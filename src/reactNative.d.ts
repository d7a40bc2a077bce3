import 'react-native';

declare module 'react-native' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- declaration merging
  interface FlatListProps<ItemT> {
    /** Re-renders a cell only when its item or `renderItem` changes. React Native's types omit it. */
    strictMode?: boolean;
  }
}
