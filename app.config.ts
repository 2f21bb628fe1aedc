import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const BUNDLE_ID = process.env.APP_BUNDLE_ID ?? "app.duckhuntlog";
const mapsKey = process.env.ANDROID_MAPS_KEY;

const inter = Object.entries({ 400: "400Regular", 600: "600SemiBold", 700: "700Bold" }).map(([weight, name]) => ({
  weight: Number(weight),
  path: `node_modules/@expo-google-fonts/inter/${name}/Inter_${name}.ttf`,
}));

const config: ExpoConfig = {
  name: "Duck ID & Hunt Log",
  slug: "duck-hunt-log",
  version,
  scheme: "duckhuntlog",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./build/icons/icon.png",
  ios: { bundleIdentifier: BUNDLE_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: BUNDLE_ID,
    adaptiveIcon: { foregroundImage: "./build/icons/adaptive.png", backgroundColor: "#065f46" },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  web: { bundler: "metro", output: "single" },
  plugins: [
    "expo-router",
    "expo-image",
    "expo-video",
    "expo-web-browser",
    "expo-localization",
    "@react-native-community/datetimepicker",
    "./scripts/native/raiseStorageCap.cjs",
    // One dark splash for both themes: nobody in a blind wants a white flash.
    ["expo-splash-screen", { image: "./build/icons/splash.png", imageWidth: 180, backgroundColor: "#0b1118" }],
    [
      "expo-font",
      {
        ios: { fonts: inter.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: "Inter", fontDefinitions: inter }] },
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-audio", { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose photos to add to a hunt. Their location data is removed first.",
        cameraPermission: "Take photos to add to a hunt. Their location data is removed first.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Mark where you hunted, to fill in the weather. It stays private unless you share it.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: mapsKey }],
  ],
  extra: { hasAndroidMapsKey: Boolean(mapsKey) },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
