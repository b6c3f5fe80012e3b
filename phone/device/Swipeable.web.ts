// A browser has no second thread for Reanimated to use, so the plain row does as well without it.
export { default as Swipeable } from "react-native-gesture-handler/Swipeable";
