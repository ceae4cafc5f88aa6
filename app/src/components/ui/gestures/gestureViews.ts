/** Every view that needs Reanimated or Gesture Handler. Import them through `gestureModule`. */

export { default as Swipeable } from 'react-native-gesture-handler/ReanimatedSwipeable';
export { SlidingSheet } from './SlidingSheet';
export { ZoomableImage } from './ZoomableImage';
