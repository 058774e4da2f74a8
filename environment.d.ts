/// <reference types="expo/types" />

// Expo's own declarations would leave these as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    DATABASE_URL?: string;
    EXPO_PORT?: string;
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_DEV_SERVER_PORT?: string;
    MEDIA_DIR?: string;
    PORT?: string;
  }
}
