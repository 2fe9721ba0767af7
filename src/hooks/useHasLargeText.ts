import {useWindowDimensions} from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 280;

/** Whether the text size leaves no room for two columns. */
export function useHasLargeText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
