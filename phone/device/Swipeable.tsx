export { GestureHandlerRootView as SwipeArea } from "react-native-gesture-handler";
export { default as Swipeable } from "react-native-gesture-handler/ReanimatedSwipeable";
