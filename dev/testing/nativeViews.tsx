// Stand-ins for the native views. Each exposes its callbacks to `fireEvent`.
import { View } from 'react-native';

export const NATIVE_VIEWS = {
  DateTimePicker: (props) => <View accessible {...props} />,
  TileMap: (props) => <View accessible aria-label="Tile map" {...props} />,
  VideoPlayer: (props) => <View accessible aria-label="Video player" {...props} />,
};
