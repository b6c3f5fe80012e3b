import "./configure-zod";
import "expo-router/entry";
