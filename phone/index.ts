import "./device/no-eval";
import "expo-router/entry";
